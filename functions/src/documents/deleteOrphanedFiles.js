import { HOUR_MS } from '../../domain/amsterdamTime.js';
import { defineSchedule } from '../infrastructure/defineSchedule.js';
import { deleteFilesUnreferencedBefore } from '../infrastructure/fileStore.js';

// Longer than any function's timeout, so that an upload in progress is never deleted.
const GRACE_PERIOD_MS = HOUR_MS;

export const deleteOrphanedFiles = defineSchedule({
  schedule: '30 4 * * *',
  runJob: ({ firestore, now }) => deleteFilesUnreferencedBefore(firestore, now - GRACE_PERIOD_MS),
});
