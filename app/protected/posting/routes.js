import { ACCESS } from '../../../functions/domain/access.js';
import { NewShiftScreen } from './NewShiftScreen.js';

export const POSTING_ROUTES = [
  { name: 'NewShift', component: NewShiftScreen, access: ACCESS.verified, path: 'new-shift', isModal: true },
];
