import { ACCESS } from '../../../functions/domain/access.js';
import { useUnreadMessageCount } from '../../../hooks/chatThreads.js';
import { ChatsScreen } from './ChatsScreen.js';
import { ThreadScreen } from './ThreadScreen.js';

export const CHAT_ROUTES = [
  {
    name: 'Chats',
    component: ChatsScreen,
    access: ACCESS.verified,
    path: 'chats',
    tab: { icon: 'message-circle', useBadgeCount: useUnreadMessageCount },
  },
  { name: 'Thread', component: ThreadScreen, access: ACCESS.verified, path: 'chats/:userId' },
];
