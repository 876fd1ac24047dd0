import { useTranslation } from 'react-i18next';

import { Button, InlineAlert, QueryView, Screen, ScreenHeader, SkeletonRows } from '../../../components/ui/index.js';
import { ACCESS } from '../../../functions/domain/access.js';
import { isActiveMembership } from '../../../functions/domain/organisations.js';
import { useAccount } from '../../../hooks/account.js';
import { useOwnMembership } from '../../../hooks/ownMemberships.js';
import { OrganisationDirectory } from './OrganisationDirectory.js';
import { OrganisationHub } from './OrganisationHub.js';
import { useSelectedMembership } from './useSelectedMembership.js';

/** The tab: an organisation's hub while the user is a member of one, and the directory otherwise. */
export function OrganisationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { orgId, section } = route.params ?? {};
  const query = useSelectedMembership(orgId);
  const membership = query.data;
  const { data: requestedMembership } = useOwnMembership(orgId);

  // Not for status `applied`, which the cache still holds when the acceptance notification opens this tab.
  const isRequestRefused =
    Boolean(orgId) && requestedMembership !== undefined && !isActiveMembership(requestedMembership);
  const notice = isRequestRefused && (
    <InlineAlert
      icon="eye-off"
      message={t('hub.notAMember')}
      action={
        <Button variant="link" label={t('common.close')} onPress={() => navigation.setParams({ orgId: undefined })} />
      }
    />
  );

  if (membership) {
    return (
      <OrganisationHub key={membership.orgId} membership={membership} requestedSection={section} notice={notice} />
    );
  }

  const header = (
    <>
      <ScreenHeader overline={t('directory.overline')} title={t('directory.title')}>
        {ACCESS.verifier(account) && (
          <Button
            icon="plus"
            label={t('directory.create')}
            onPress={() => navigation.navigate('CreateOrganisation')}
            isPill
            requiresNetwork
          />
        )}
      </ScreenHeader>
      {notice}
    </>
  );
  return (
    <Screen header={header} query={query}>
      <QueryView query={query} skeleton={<SkeletonRows />} allowsNull>
        {() => <OrganisationDirectory />}
      </QueryView>
    </Screen>
  );
}
