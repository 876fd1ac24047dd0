import { useTranslation } from 'react-i18next';

import { RESPONSE_STATUS_STYLES, SHIFT_STATUS_TONES, SHIFT_TYPE_STYLES } from '../lib/design/shiftStyles.js';
import { Badge } from './ui/index.js';

export function ShiftTypeBadge({ type }) {
  const { t } = useTranslation();
  return <Badge label={t(`shiftTypes.${type}`)} {...SHIFT_TYPE_STYLES[type]} />;
}

export function ShiftStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`shiftStatuses.${status}`)} tone={SHIFT_STATUS_TONES[status]} />;
}

export function ResponseStatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`responseStatuses.${status}`)} {...RESPONSE_STATUS_STYLES[status]} />;
}
