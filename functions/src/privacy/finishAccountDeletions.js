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
    const accounts = await listRecords(query);

    // An account that keeps failing must not block the deletion of the others.
    const outcomes = await Promise.allSettled(accounts.map((account) => eraseAccount(context, account)));
    const errors = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
    if (errors.length > 0) {
      throw new AggregateError(errors, `eraseAccount failed for ${errors.length} of ${accounts.length} accounts`);
    }
  },
});
