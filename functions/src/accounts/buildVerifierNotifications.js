import { listRecords } from '../infrastructure/records.js';

/** Returns a notification for each verifier, saying that `registrant` awaits a review. */
export async function buildVerifierNotifications(firestore, registrant) {
  const verifiersQuery = firestore
    .collection('users')
    .where('isVerifier', '==', true)
    .where('status', '==', 'verified');
  const verifiers = await listRecords(verifiersQuery.select());
  return verifiers.map((verifier) => ({
    userId: verifier.id,
    kind: 'account_submitted',
    path: `verifier/accounts/${registrant.id}`,
    actor: registrant,
  }));
}
