import { ACCESS } from '../../functions/domain/access.js';
import { AwaitingVerificationScreen } from './AwaitingVerificationScreen.js';
import { ResubmitScreen } from './ResubmitScreen.js';
import { SuspendedScreen } from './SuspendedScreen.js';

export const ACCOUNT_ROUTES = [
  {
    name: 'AwaitingVerification',
    component: AwaitingVerificationScreen,
    access: ACCESS.unverified,
    path: 'verification',
  },
  { name: 'Resubmit', component: ResubmitScreen, access: ACCESS.rejected, path: 'verification/resubmit' },
  { name: 'Suspended', component: SuspendedScreen, access: ACCESS.suspended, path: 'suspended' },
];
