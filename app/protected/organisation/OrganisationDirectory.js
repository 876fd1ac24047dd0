import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipBadge } from '../../../components/MembershipBadge.js';
import { RowList } from '../../../components/RowList.js';
import {
  Button,
  EmptyView,
  ListCard,
  ListRow,
  QueryView,
  ScreenSection,
  SearchField,
  SectionTitle,
  SkeletonRows,
} from '../../../components/ui/index.js';
import { getDistanceKm } from '../../../functions/domain/geo.js';
import { getHomePlace } from '../../../functions/domain/users.js';
import { useAccount } from '../../../hooks/account.js';
import { useOrganisationSearch } from '../../../hooks/organisations.js';
import { useOwnMemberships } from '../../../hooks/ownMemberships.js';
import { formatDistance } from '../../../lib/format/numbers.js';
import { joinDetails } from '../../../lib/format/text.js';
import { DirectoryIntro } from './DirectoryIntro.js';

function OwnMemberships({ memberships, onPress }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('directory.ownTitle')} />
      <ListCard>
        {memberships.map((membership) => (
          <ListRow
            key={membership.id}
            title={membership.orgName}
            trailing={<MembershipBadge membership={membership} />}
            onPress={() => onPress(membership.orgId)}
          />
        ))}
      </ListCard>
    </>
  );
}

/** The searchable list of organisations, below the user's own applications. */
export function OrganisationDirectory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const home = getHomePlace(account);
  const [searchText, setSearchText] = useState('');
  const query = useOrganisationSearch(searchText);
  const memberships = useOwnMemberships().data?.filter((membership) => membership.status !== 'left') ?? [];

  function openOrganisation(orgId) {
    navigation.navigate('OrganisationDetail', { orgId });
  }

  function renderRow(organisation) {
    return (
      <ListRow
        icon="briefcase"
        tone="brand"
        title={organisation.name}
        detail={joinDetails(organisation.place, formatDistance(getDistanceKm(home, organisation)))}
        onPress={() => openOrganisation(organisation.id)}
      />
    );
  }

  const header = searchText === '' && (
    <>
      {memberships.length > 0 && <OwnMemberships memberships={memberships} onPress={openOrganisation} />}
      {memberships.length === 0 && account.role !== 'staff' && <DirectoryIntro />}
      <SectionTitle title={t('directory.allTitle')} />
    </>
  );
  const empty = (
    <EmptyView icon="search" title={t('directory.emptyTitle')} message={t('directory.emptyMessage')}>
      {searchText !== '' && <Button label={t('directory.showAll')} onPress={() => setSearchText('')} />}
    </EmptyView>
  );

  return (
    <>
      <ScreenSection>
        <SearchField placeholder={t('directory.searchPlaceholder')} value={searchText} onChange={setSearchText} />
      </ScreenSection>
      <QueryView query={query} skeleton={<SkeletonRows />}>
        {(organisations) => (
          <RowList items={organisations} renderRow={renderRow} query={query} header={header} empty={empty} />
        )}
      </QueryView>
    </>
  );
}
