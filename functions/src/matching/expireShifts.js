import { getToday } from '../../domain/amsterdamTime.js';
import { hasEnded } from '../../domain/periods.js';
import { defineSchedule } from '../infrastructure/defineSchedule.js';
import { iteratePages } from '../infrastructure/records.js';
import { setResponseStatus } from './operations/changeResponses.js';
import { changeShift } from './operations/changeShift.js';
import { loadShiftDetails } from './state/loaders.js';
import { runPlanningAction } from './state/runPlanningAction.js';
import { listResponses } from './state/selectors.js';

async function expirePage(state, shiftIds) {
  const shifts = await state.shifts.loadByIds(shiftIds);
  const endedShifts = shifts.filter((shift) => shift.status !== 'past' && hasEnded(shift, state.now));
  await loadShiftDetails(state, endedShifts);

  for (const shift of endedShifts) {
    listResponses(state, shift, ['sent']).forEach((response) => setResponseStatus(state, response, 'declined'));
    changeShift(state, shift, { status: 'past' });
  }
}

/** Moves ended shifts to `past`. It keeps `matchedUserId` and `cancelledAt`, and notifies nobody. */
export const expireShifts = defineSchedule({
  schedule: '30 3 * * *',
  async runJob(context) {
    const query = context.firestore
      .collection('shifts')
      .where('status', 'in', ['open', 'filled', 'cancelled'])
      .where('date', '<=', getToday(context.now))
      .orderBy('date');
    for await (const shifts of iteratePages(query)) {
      const shiftIds = shifts.map((shift) => shift.id);
      await runPlanningAction(context, (state) => expirePage(state, shiftIds));
    }
  },
});
