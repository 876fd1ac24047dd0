import { ACCESS } from '../../../functions/domain/access.js';
import { ColleagueScreen } from './ColleagueScreen.js';
import { ResponsesScreen } from './ResponsesScreen.js';
import { SeriesPlanScreen } from './SeriesPlanScreen.js';

export const MATCHING_ROUTES = [
  { name: 'Responses', component: ResponsesScreen, access: ACCESS.verified, path: 'shifts/:shiftId/responses' },
  { name: 'SeriesPlan', component: SeriesPlanScreen, access: ACCESS.verified, path: 'shifts/:shiftId/plan' },
  { name: 'Colleague', component: ColleagueScreen, access: ACCESS.verified, path: 'colleagues/:userId' },
];
