// A partial match stores `partialMatch: { originalPeriod, remainders }` on the trimmed shift. A remainder is a
// period with a `shiftId` (null unless it was reposted) and an `entryId` (null outside a roster).
import { getDurationMinutes, hasEnded, subtractPeriod } from '../../../domain/periods.js';
import { getCoverage } from '../../../domain/responses.js';
import { buildShift } from '../../../domain/shifts.js';
import { addRemark } from '../state/events.js';
import { getShiftEntry } from '../state/selectors.js';
import { addResponse } from './changeResponses.js';
import { changeShift } from './changeShift.js';

function copyWithoutId({ id, ...fields }) {
  return fields;
}

function getPeriod({ date, start, end }) {
  return { date, start, end };
}

/** The copy keeps `createdAt`, so the responder keeps their rank. */
function carryResponse(state, response, remainderShift) {
  const { coveredPeriod, coveredMinutes } = getCoverage(response, remainderShift);
  if (coveredMinutes === 0) {
    return;
  }
  addResponse(state, {
    shift: remainderShift,
    responder: { id: response.userId, name: response.userName, placeName: response.userPlaceName },
    window: coveredPeriod,
    message: response.message,
    createdAt: new Date(response.createdAt),
  });
  addRemark(state, response.userId, 'responseCarried');
}

function createRemainderEntry(state, entry, period) {
  const offerFields = { shiftId: null, isOffered: false, previousUserId: null };
  return state.rosterEntries.set({ ...copyWithoutId(entry), ...period, ...offerFields });
}

/** `sourceShiftId` is the shift that it was cut from. `originalPeriod` is the period before the first cut. */
function createRemainderShift(state, shift, period, rosterEntryId) {
  return state.shifts.set(
    buildShift({
      ...copyWithoutId(shift),
      ...period,
      rosterEntryId,
      sourceShiftId: shift.id,
      originalPeriod: shift.originalPeriod ?? getPeriod(shift),
      createdAt: new Date(state.now),
    }),
  );
}

function createRemainder(state, shift, period, { repostRemainder, otherResponses }) {
  const entry = getShiftEntry(state, shift);
  const remainderEntry = entry && createRemainderEntry(state, entry, period);
  const entryId = remainderEntry?.id ?? null;
  if (!repostRemainder || hasEnded(period, state.now)) {
    return { ...period, shiftId: null, entryId };
  }

  const remainderShift = createRemainderShift(state, shift, period, entryId);
  if (remainderEntry) {
    Object.assign(remainderEntry, { shiftId: remainderShift.id, isOffered: true });
  }
  otherResponses.forEach((response) => carryResponse(state, response, remainderShift));
  return { ...period, shiftId: remainderShift.id, entryId };
}

/** Trims `shift` and its roster entry to `coveredPeriod`. The rest of the entry stays with its holder. */
export function splitShift(state, shift, coveredPeriod, { repostRemainder, otherResponses }) {
  const originalPeriod = getPeriod(shift);
  const remainders = subtractPeriod(shift, coveredPeriod)
    // The hour that is skipped in March leaves a period without minutes.
    .filter((period) => getDurationMinutes(period) > 0)
    .map((period) => createRemainder(state, shift, period, { repostRemainder, otherResponses }));

  changeShift(state, shift, { ...coveredPeriod, partialMatch: { originalPeriod, remainders } });
  const entry = getShiftEntry(state, shift);
  if (entry) {
    Object.assign(entry, coveredPeriod);
    addRemark(state, entry.userId, 'remainderKept');
  }
}

export function listRemainders(shifts) {
  return shifts.flatMap((shift) => shift.partialMatch?.remainders ?? []);
}
