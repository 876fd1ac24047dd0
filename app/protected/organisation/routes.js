import { ACCESS } from '../../../functions/domain/access.js';
import { ApplyScreen } from './ApplyScreen.js';
import { OrganisationDetailScreen } from './OrganisationDetailScreen.js';
import { OrganisationScreen } from './OrganisationScreen.js';
import { OrganisationSearchScreen } from './OrganisationSearchScreen.js';
import { ReregFormScreen } from './reregistration/ReregFormScreen.js';

const { verified, verifiedGp } = ACCESS;

export const ORGANISATION_ROUTES = [
  {
    name: 'Organisation',
    component: OrganisationScreen,
    access: verified,
    path: 'organisation',
    tab: { icon: 'briefcase' },
  },
  { name: 'OrganisationSearch', component: OrganisationSearchScreen, access: verified, path: 'organisations' },
  { name: 'OrganisationDetail', component: OrganisationDetailScreen, access: verified, path: 'organisations/:orgId' },
  { name: 'Apply', component: ApplyScreen, access: verified, path: 'organisations/:orgId/apply', isModal: true },
  {
    name: 'ReregForm',
    component: ReregFormScreen,
    access: verifiedGp,
    path: 'organisations/:orgId/reregistration/:year',
  },
];
