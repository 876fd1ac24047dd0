import { ACCESS } from '../../functions/domain/access.js';
import { InviteLandingScreen } from './InviteLandingScreen.js';
import { RegisterScreen } from './RegisterScreen.js';
import { ResetPasswordScreen } from './ResetPasswordScreen.js';
import { SignInScreen } from './SignInScreen.js';

export const AUTH_ROUTES = [
  { name: 'InviteLanding', component: InviteLandingScreen, access: ACCESS.signedOut, path: 'invite/:code?' },
  { name: 'Register', component: RegisterScreen, access: ACCESS.signedOut, path: 'register/:code' },
  { name: 'SignIn', component: SignInScreen, access: ACCESS.signedOut, path: 'sign-in' },
  { name: 'ResetPassword', component: ResetPasswordScreen, access: ACCESS.signedOut, path: 'reset-password' },
];
