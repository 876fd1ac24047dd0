import { AUTH_ROUTES } from '../auth/routes.js';
import { MATCHING_ROUTES } from '../protected/matching/routes.js';
import { MY_SHIFTS_ROUTES } from '../protected/myShifts/routes.js';
import { POSTING_ROUTES } from '../protected/posting/routes.js';
import { PROFILE_ROUTES } from '../protected/profile/routes.js';
import { SEARCH_ROUTES } from '../protected/search/routes.js';
import { SHIFT_ROUTES } from '../protected/shifts/routes.js';

/**
 * Every screen, as `{ name, component, access, path?, tab?, isModal? }`.
 *
 * - `access` is one of `ACCESS`. The navigator holds only the routes that the account may open.
 * - `path` is the deep-link pattern.
 * - `tab` is `{ icon, useBadgeCount? }` for a tab. Tabs appear in this order.
 * - An account without tabs starts on its first route.
 */
export const ROUTES = [
  ...AUTH_ROUTES,
  ...SEARCH_ROUTES,
  ...MY_SHIFTS_ROUTES,
  ...SHIFT_ROUTES,
  ...POSTING_ROUTES,
  ...MATCHING_ROUTES,
  ...PROFILE_ROUTES,
];
