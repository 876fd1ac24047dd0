import { useTranslation } from 'react-i18next';

import { isCoordinatorMembership } from '../functions/domain/organisations.js';
import { useOwnMembership } from '../hooks/ownMemberships.js';
import { Screen, ScrollContent, StackHeader, UnavailableView } from './ui/index.js';

/** Replaces its `children`, a whole screen, once it is known that the user does not coordinate `orgId`. */
export function CoordinatorGate({ orgId, children }) {
  const { t } = useTranslation();
  const { data: membership } = useOwnMembership(orgId);
  if (membership === undefined || isCoordinatorMembership(membership)) {
    return children;
  }
  return (
    <Screen header={<StackHeader title={t('hub.console')} />}>
      <ScrollContent>
        <UnavailableView title={t('console.unavailableTitle')} message={t('console.unavailableMessage')} />
      </ScrollContent>
    </Screen>
  );
}
