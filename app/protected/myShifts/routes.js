import { ACCESS } from '../../../functions/domain/access.js';
import { MyShiftsScreen } from './MyShiftsScreen.js';

export const MY_SHIFTS_ROUTES = [
  {
    name: 'MyShifts',
    component: MyShiftsScreen,
    access: ACCESS.verified,
    path: 'my-shifts',
    tab: { icon: 'calendar' },
  },
];
