import { ACCOUNT_KINDS } from './accountKinds.js';
import { ALERT_KINDS } from './alertKinds.js';
import { AVAILABILITY_KINDS } from './availabilityKinds.js';
import { CHAT_KINDS } from './chatKinds.js';
import { INVOICE_KINDS } from './invoiceKinds.js';
import { MATCHING_KINDS } from './matchingKinds.js';
import { ORGANISATION_KINDS } from './organisationKinds.js';
import { ROSTER_KINDS } from './rosterKinds.js';

/** Every notification `kind`, with its settings category and inbox icon. Its texts are in `locales/`. */
export const NOTIFICATION_KINDS = {
  ...ACCOUNT_KINDS,
  ...ALERT_KINDS,
  ...AVAILABILITY_KINDS,
  ...CHAT_KINDS,
  ...INVOICE_KINDS,
  ...MATCHING_KINDS,
  ...ORGANISATION_KINDS,
  ...ROSTER_KINDS,
};
