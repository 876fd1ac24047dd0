import { canInvite } from '../../../functions/domain/invites.js';
import { InvitesScreen } from './InvitesScreen.js';

export const INVITE_ROUTES = [{ name: 'Invites', component: InvitesScreen, access: canInvite, path: 'invites' }];
