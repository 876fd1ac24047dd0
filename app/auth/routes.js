import { ACCESS } from '../../functions/domain/access.js';
import { ResetPasswordScreen } from './ResetPasswordScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const AUTH_ROUTES = [
  { name: 'SignIn', component: SignInScreen, access: ACCESS.signedOut, path: 'sign-in' },
  { name: 'ResetPassword', component: ResetPasswordScreen, access: ACCESS.signedOut, path: 'reset-password' },
];
