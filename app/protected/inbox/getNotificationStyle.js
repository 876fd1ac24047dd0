import { NOTIFICATION_KINDS } from '../../../functions/domain/notifications/kinds.js';
import { SHIFT_TYPE_STYLES } from '../../../lib/design/shiftStyles.js';

/** Returns `{ icon, tone }`. The alert for one shift takes the look of its type. */
export function getNotificationStyle({ kind, parameters }) {
  const { icon, tone } = kind === 'shift_alert' ? SHIFT_TYPE_STYLES[parameters.type] : NOTIFICATION_KINDS[kind];
  return { icon, tone };
}
