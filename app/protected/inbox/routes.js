import { ACCESS } from '../../../functions/domain/access.js';
import { AlertScreen } from './AlertScreen.js';
import { InboxScreen } from './InboxScreen.js';
import { NotificationSettingsScreen } from './NotificationSettingsScreen.js';

export const INBOX_ROUTES = [
  { name: 'Inbox', component: InboxScreen, access: ACCESS.notSuspended, path: 'inbox' },
  { name: 'Alert', component: AlertScreen, access: ACCESS.verified, path: 'alerts/:notificationId' },
  {
    name: 'NotificationSettings',
    component: NotificationSettingsScreen,
    access: ACCESS.notSuspended,
    path: 'notification-settings',
  },
];
