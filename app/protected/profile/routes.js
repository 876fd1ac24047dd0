import { ACCESS } from '../../../functions/domain/access.js';
import { AboutScreen } from './AboutScreen.js';
import { AccountDeletionScreen } from './AccountDeletionScreen.js';
import { HelpScreen } from './HelpScreen.js';
import { PrivacyScreen } from './PrivacyScreen.js';
import { ProfileScreen } from './ProfileScreen.js';

export const PROFILE_ROUTES = [
  { name: 'AccountDeletion', component: AccountDeletionScreen, access: ACCESS.beingDeleted, path: 'deletion' },
  { name: 'Profile', component: ProfileScreen, access: ACCESS.verified, path: 'profile', tab: { icon: 'user' } },
  { name: 'Profile', component: ProfileScreen, access: ACCESS.unverified, path: 'profile' },
  { name: 'Privacy', component: PrivacyScreen, access: ACCESS.anyAccount, path: 'privacy' },
  { name: 'Help', component: HelpScreen, access: ACCESS.notSuspended, path: 'help' },
  { name: 'About', component: AboutScreen, access: ACCESS.notSuspended, path: 'about' },
];
