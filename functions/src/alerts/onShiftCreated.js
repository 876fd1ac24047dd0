import { splitIntoChunks } from '../../domain/arrays.js';
import { comparePeriods } from '../../domain/periods.js';
import { getEffectiveStatus } from '../../domain/shifts.js';
import { defineTrigger } from '../infrastructure/defineTrigger.js';
import { getRecordsByIds, listRecords } from '../infrastructure/records.js';
import { buildAlerts } from './buildAlerts.js';
import { findAlertMatches } from './findAlertMatches.js';
import { storeAlerts } from './storeAlerts.js';

const RECIPIENT_GROUP_SIZE = 100;

/** Reads the current state, because a retried event can arrive after its shifts were filled or cancelled. */
async function listOpenShifts({ firestore, now }, { id, posterId, seriesId }) {
  const shiftsCollection = firestore.collection('shifts');
  const shifts = seriesId
    ? await listRecords(shiftsCollection.where('posterId', '==', posterId).where('seriesId', '==', seriesId))
    : await getRecordsByIds(shiftsCollection, [id]);
  return shifts.filter((shift) => shift && getEffectiveStatus(shift, now) === 'open').sort(comparePeriods);
}

/** Alerts the users whose saved filters match. The event of a series' first shift handles the whole series. */
export const onShiftCreated = defineTrigger({
  document: 'shifts/{shiftId}',
  options: { timeoutSeconds: 300 },
  handleEvent: async (context, shift) => {
    if (shift.seriesId && shift.seriesId !== shift.id) {
      return;
    }
    const allMatches = await findAlertMatches(context.firestore, await listOpenShifts(context, shift));
    for (const matches of splitIntoChunks(allMatches, RECIPIENT_GROUP_SIZE)) {
      await storeAlerts(context, await buildAlerts(context.firestore, { firstShiftId: shift.id, matches }));
    }
  },
});
