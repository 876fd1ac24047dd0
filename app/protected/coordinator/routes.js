import { ACCESS } from '../../../functions/domain/access.js';
import { ApplicationsScreen } from './ApplicationsScreen.js';
import { ConsoleScreen } from './ConsoleScreen.js';
import { CreateOrganisationScreen } from './CreateOrganisationScreen.js';
import { FormQueueScreen } from './FormQueueScreen.js';
import { FormReviewScreen } from './FormReviewScreen.js';
import { MemberManagementScreen } from './MemberManagementScreen.js';
import { MembershipDetailScreen } from './MembershipDetailScreen.js';
import { OrganisationSettingsScreen } from './OrganisationSettingsScreen.js';

/** The coordinator role belongs to a membership, not to the account, so `CoordinatorScreen` checks it. */
function defineConsoleRoute(name, component, subpath) {
  return { name, component, access: ACCESS.verified, path: `organisations/:orgId/${subpath}` };
}

export const COORDINATOR_ROUTES = [
  defineConsoleRoute('Console', ConsoleScreen, 'console'),
  defineConsoleRoute('Applications', ApplicationsScreen, 'applications'),
  defineConsoleRoute('MemberManagement', MemberManagementScreen, 'members'),
  defineConsoleRoute('MembershipDetail', MembershipDetailScreen, 'members/:userId'),
  defineConsoleRoute('FormQueue', FormQueueScreen, 'forms'),
  defineConsoleRoute('FormReview', FormReviewScreen, 'forms/:userId/:year'),
  defineConsoleRoute('OrganisationSettings', OrganisationSettingsScreen, 'settings'),
  {
    name: 'CreateOrganisation',
    component: CreateOrganisationScreen,
    access: ACCESS.verifier,
    path: 'new-organisation',
    isModal: true,
  },
];
