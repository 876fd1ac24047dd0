import { useTranslation } from 'react-i18next';

import { isCoordinatorMembership } from '../functions/domain/organisations.js';
import { useOwnMembership } from '../hooks/ownMemberships.js';
import { Screen, ScrollContent, StackHeader, UnavailableView } from './ui/index.js';

/**
 * A `Screen` of the console, under `title` or a `header` of its own. It shows an explanation instead of its
 * `children` once it is known that the user does not coordinate `orgId`.
 */
export function CoordinatorScreen({ orgId, title, isModal, header, query, children }) {
  const { t } = useTranslation();
  const { data: membership } = useOwnMembership(orgId);

  if (membership !== undefined && !isCoordinatorMembership(membership)) {
    return (
      <Screen header={<StackHeader title={t('hub.console')} />}>
        <ScrollContent>
          <UnavailableView title={t('console.unavailableTitle')} message={t('console.unavailableMessage')} />
        </ScrollContent>
      </Screen>
    );
  }
  const titleHeader = (
    <StackHeader overline={t('hub.console')} title={title ?? membership?.orgName} isModal={isModal} />
  );
  return (
    <Screen header={header ?? titleHeader} query={query}>
      {children}
    </Screen>
  );
}
