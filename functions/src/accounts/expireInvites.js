import { defineSchedule } from '../infrastructure/defineSchedule.js';
import { listRecords } from '../infrastructure/records.js';
import { runTransaction } from '../infrastructure/runTransaction.js';

const PAGE_SIZE = 200;

/** Returns the number of invites expired. The transaction keeps it from overwriting a last-moment redemption. */
function expireInvitePage({ firestore, now }) {
  const invites = firestore.collection('invites');
  const overdueQuery = invites.where('status', '==', 'open').where('expiresAt', '<=', new Date(now)).limit(PAGE_SIZE);
  return runTransaction(firestore, async (transaction) => {
    const overdueInvites = await listRecords(overdueQuery, transaction);
    overdueInvites.forEach((invite) => transaction.update(invites.doc(invite.id), { status: 'expired' }));
    return overdueInvites.length;
  });
}

export const expireInvites = defineSchedule({
  schedule: '30 3 * * *',
  async runJob(context) {
    let expiredCount;
    do {
      expiredCount = await expireInvitePage(context);
    } while (expiredCount === PAGE_SIZE);
  },
});
