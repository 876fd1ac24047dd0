import { MINUTE_MS } from '../../domain/amsterdamTime.js';
import { defineSchedule } from '../infrastructure/defineSchedule.js';
import { listRecords } from '../infrastructure/records.js';
import { eraseAccount } from './eraseAccount.js';

// Longer than the timeout of `deleteAccount`, so that a deletion in progress is skipped.
const GRACE_PERIOD_MS = 10 * MINUTE_MS;

/** Finishes the deletions that failed halfway and that their users did not repeat. */
export const finishAccountDeletions = defineSchedule({
  schedule: '15 4 * * *',
  runJob: async (context) => {
    const startedBefore = new Date(context.now - GRACE_PERIOD_MS);
    const query = context.firestore.collection('users').where('deletionStartedAt', '<', startedBefore);
    for (const account of await listRecords(query)) {
      await eraseAccount(context, account);
    }
  },
});
