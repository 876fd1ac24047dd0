import { ACCESS } from '../../../functions/domain/access.js';
import { ProfileScreen } from './ProfileScreen.js';

export const PROFILE_ROUTES = [
  { name: 'Profile', component: ProfileScreen, access: ACCESS.verified, path: 'profile', tab: { icon: 'user' } },
  {
    name: 'Profile',
    component: ProfileScreen,
    access: (account) => ACCESS.anyAccount(account) && !ACCESS.verified(account),
    path: 'profile',
  },
];
