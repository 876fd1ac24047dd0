import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '../../../components/DetailSkeleton.js';
import { EndMembershipSheet } from '../../../components/EndMembershipSheet.js';
import { NoteCard } from '../../../components/NoteCard.js';
import {
  ActionBar,
  Button,
  QueryView,
  Screen,
  ScrollContent,
  SectionTitle,
  StackHeader,
} from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { isActiveMembership } from '../../../functions/domain/organisations.js';
import { useAccount } from '../../../hooks/account.js';
import { combineQueries } from '../../../hooks/combineQueries.js';
import { useOwnDocuments } from '../../../hooks/documents.js';
import { useOrganisation } from '../../../hooks/organisations.js';
import { useOwnMembership } from '../../../hooks/ownMemberships.js';
import { useSheets } from '../../../providers/SheetProvider.js';
import { AttachedDocuments } from './AttachedDocuments.js';
import { FormerMemberRecords } from './FormerMemberRecords.js';
import { OrganisationCard } from './OrganisationCard.js';
import { OrganisationCoordinators } from './OrganisationCoordinators.js';
import { OrganisationFacts } from './OrganisationFacts.js';

function OrganisationDetail({ organisation, membership, documents }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const isVerifier = ACCESS.verifier(useAccount());
  const status = membership?.status;
  const isActive = isActiveMembership(membership);
  // A withdrawn application has status `left` too, but was never decided.
  const isFormerMember = status === 'left' && membership.decidedAt !== null;
  const hasRelation = status !== 'left' || isFormerMember;

  function openTab(orgId) {
    navigation.popTo('Home', { screen: 'Organisation', params: { orgId } });
  }

  return (
    <>
      <ScrollContent>
        <OrganisationCard organisation={organisation} membership={hasRelation ? membership : null} />
        {isVerifier && <OrganisationCoordinators organisation={organisation} />}
        {status === 'rejected' && <NoteCard label={t('membership.rejectReason')} text={membership.rejectReason} />}
        {status === 'applied' && <NoteCard label={t('membership.motivation')} text={membership.motivation} />}
        {isActive && <AttachedDocuments membership={membership} documents={documents} />}
        {isFormerMember && membership.userRole !== 'staff' && <FormerMemberRecords orgId={organisation.id} />}
        <SectionTitle title={t('organisationFields.title')} />
        <OrganisationFacts organisation={organisation} />
        {isActive && (
          <Button
            variant="danger"
            label={t(status === 'applied' ? 'membership.withdraw.open' : 'membership.leave.open')}
            onPress={() => openSheet(EndMembershipSheet, { membership, onEnded: () => openTab(undefined) })}
            requiresNetwork
          />
        )}
      </ScrollContent>
      {status === 'accepted' && (
        <ActionBar>
          <Button label={t('membership.openHub')} onPress={() => openTab(organisation.id)} fills />
        </ActionBar>
      )}
      {!isActive && (
        <ActionBar>
          <Button
            variant={isVerifier ? 'secondary' : 'primary'}
            label={t(membership ? 'apply.openAgain' : 'apply.open')}
            onPress={() => navigation.navigate('Apply', { orgId: organisation.id })}
            requiresNetwork
            fills
          />
        </ActionBar>
      )}
    </>
  );
}

export function OrganisationDetailScreen({ route }) {
  const { t } = useTranslation();
  const { orgId } = route.params;
  const organisationQuery = useOrganisation(orgId);
  const ownQuery = combineQueries({ membership: useOwnMembership(orgId), documents: useOwnDocuments() });

  return (
    <Screen header={<StackHeader title={t('tabs.Organisation')} />} query={ownQuery}>
      <QueryView query={organisationQuery} skeleton={<DetailSkeleton />}>
        {(organisation) => (
          <QueryView query={ownQuery} skeleton={<DetailSkeleton />}>
            {(ownData) => <OrganisationDetail organisation={organisation} {...ownData} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
