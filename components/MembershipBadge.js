import { useTranslation } from 'react-i18next';

import { Badge } from './ui/index.js';

const TONES = { applied: 'warning', member: 'success', coordinator: 'info', rejected: 'danger', left: 'neutral' };

/** The role of an accepted membership, and the status of any other. */
export function MembershipBadge({ membership: { status, role } }) {
  const { t } = useTranslation();
  const state = status === 'accepted' ? role : status;
  return <Badge tone={TONES[state]} label={t(`membership.states.${state}`)} />;
}
