import { ACCESS } from '../../../functions/domain/access.js';
import { ResponsesScreen } from './ResponsesScreen.js';

export const MATCHING_ROUTES = [
  { name: 'Responses', component: ResponsesScreen, access: ACCESS.verified, path: 'shifts/:shiftId/responses' },
];
