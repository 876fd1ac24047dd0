import { ACCESS } from '../../../functions/domain/access.js';
import { ShiftDetailScreen } from './ShiftDetailScreen.js';

export const SHIFT_ROUTES = [
  { name: 'ShiftDetail', component: ShiftDetailScreen, access: ACCESS.verified, path: 'shifts/:shiftId' },
];
