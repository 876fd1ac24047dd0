import { useTranslation } from 'react-i18next';

import { QueryView, Screen, SkeletonRows, StackHeader, UnavailableView } from '../../../components/ui/index.js';
import { isCoordinatorMembership } from '../../../functions/domain/organisations.js';
import { useOwnMembership } from '../../../hooks/ownMemberships.js';

/** A console `Screen`. Its `children` are mounted only while the user coordinates `orgId`. */
export function CoordinatorScreen({ orgId, title, children }) {
  const { t } = useTranslation();
  const query = useOwnMembership(orgId);
  const header = (
    <StackHeader overline={t('hub.console')} title={title ?? query.data?.orgName ?? t('tabs.Organisation')} />
  );
  const unavailable = (
    <UnavailableView title={t('console.unavailableTitle')} message={t('console.unavailableMessage')} />
  );

  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<SkeletonRows />} unavailable={unavailable}>
        {(membership) => (isCoordinatorMembership(membership) ? children : unavailable)}
      </QueryView>
    </Screen>
  );
}
