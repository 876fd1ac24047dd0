import { ACCESS } from '../../../functions/domain/access.js';
import { AgendaScreen } from './AgendaScreen.js';
import { AvailabilityScreen } from './AvailabilityScreen.js';
import { AvailableLocumsScreen } from './AvailableLocumsScreen.js';

export const AGENDA_ROUTES = [
  { name: 'Agenda', component: AgendaScreen, access: ACCESS.verifiedGp, path: 'agenda' },
  { name: 'Availability', component: AvailabilityScreen, access: ACCESS.verifiedGp, path: 'availability' },
  {
    name: 'AvailableLocums',
    component: AvailableLocumsScreen,
    access: ACCESS.verified,
    path: 'shifts/:shiftId/locums',
  },
];
