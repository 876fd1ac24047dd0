import { DEFAULT_VAT_NOTE } from '../../domain/organisations.js';
import { getRecord } from '../infrastructure/records.js';

/** Returns the organisation's `{ ratesCents, vatNote }`, with defaults for what it has not set. */
export async function getBillingSettings(firestore, orgId, transaction) {
  const settings = await getRecord(firestore.doc(`organisations/${orgId}/private/billing`), transaction);
  return { ratesCents: settings?.ratesCents ?? {}, vatNote: settings?.vatNote ?? DEFAULT_VAT_NOTE };
}
