import { ACCOUNT_ROUTES } from '../account/routes.js';
import { AUTH_ROUTES } from '../auth/routes.js';
import { AGENDA_ROUTES } from '../protected/agenda/routes.js';
import { CHAT_ROUTES } from '../protected/chats/routes.js';
import { COORDINATOR_ROUTES } from '../protected/coordinator/routes.js';
import { DOCUMENT_ROUTES } from '../protected/documents/routes.js';
import { INBOX_ROUTES } from '../protected/inbox/routes.js';
import { INVITE_ROUTES } from '../protected/invites/routes.js';
import { INVOICE_ROUTES } from '../protected/invoices/routes.js';
import { MATCHING_ROUTES } from '../protected/matching/routes.js';
import { MY_SHIFTS_ROUTES } from '../protected/myShifts/routes.js';
import { ORGANISATION_ROUTES } from '../protected/organisation/routes.js';
import { POSTING_ROUTES } from '../protected/posting/routes.js';
import { PROFILE_ROUTES } from '../protected/profile/routes.js';
import { ROSTER_EDITOR_ROUTES } from '../protected/rosterEditor/routes.js';
import { SEARCH_ROUTES } from '../protected/search/routes.js';
import { SHIFT_ROUTES } from '../protected/shifts/routes.js';
import { VERIFIER_ROUTES } from '../protected/verifier/routes.js';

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
  ...ACCOUNT_ROUTES,
  ...SEARCH_ROUTES,
  ...MY_SHIFTS_ROUTES,
  ...CHAT_ROUTES,
  ...ORGANISATION_ROUTES,
  ...PROFILE_ROUTES,
  ...SHIFT_ROUTES,
  ...POSTING_ROUTES,
  ...MATCHING_ROUTES,
  ...AGENDA_ROUTES,
  ...INBOX_ROUTES,
  ...COORDINATOR_ROUTES,
  ...ROSTER_EDITOR_ROUTES,
  ...INVOICE_ROUTES,
  ...DOCUMENT_ROUTES,
  ...INVITE_ROUTES,
  ...VERIFIER_ROUTES,
];
