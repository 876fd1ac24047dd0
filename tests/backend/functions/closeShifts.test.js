import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { backend, runAtInstant, runSchedule } from '../../support/backend.js';
import {
  createMatchedShift,
  createPoster,
  createResponse,
  createShift,
  findRecords,
  getRelativeDate,
} from '../../support/factories.js';
import {
  cancelShifts,
  createContestedShift,
  createMatch,
  createOffer,
  listSkipReasons,
  NIGHT_TIMES,
  readEntry,
  readResponse,
  readShift,
  summariseInbox,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

function storeCopies(collectionName, { id, ...fields }, copyCount) {
  const batch = backend.firestore.batch();
  for (let index = 0; index < copyCount; index += 1) {
    batch.set(backend.firestore.doc(`${collectionName}/${id}-${index}`), fields);
  }
  return batch.commit();
}

test('cancelling an open shift declines its responses', async () => {
  const { poster, shift, response } = await createContestedShift();

  await cancelShifts(poster, [shift]);

  assertFields(await readShift(shift), { status: 'cancelled', responseCount: 0 });
  assert.equal((await readResponse(response)).status, 'declined');
});

test('cancelling a filled shift clears the match', async () => {
  const { poster, shift, response } = await createMatch();

  await cancelShifts(poster, [shift]);

  assertFields(await readShift(shift), { status: 'cancelled', matchedUserId: null, matchedUserName: null });
  assert.equal((await readResponse(response)).status, 'declined');
});

test('cancelling several shifts notifies a responder once, and the poster not at all', async () => {
  const { poster, locum, shift } = await createContestedShift();
  const laterShift = await createShift(poster, { date: getRelativeDate(8) });
  await createResponse(locum, laterShift);

  await cancelShifts(poster, [shift, laterShift]);

  assert.deepEqual(await summariseInbox(locum), ['shift_cancelled:2']);
  assert.deepEqual(await summariseInbox(poster), []);
});

test('a cancelled match takes priority over a cancelled response in the notification', async () => {
  const { poster, locum, shift } = await createContestedShift();
  const matchedShift = await createMatchedShift(poster, locum, { date: getRelativeDate(8) });

  await cancelShifts(poster, [shift, matchedShift]);

  assert.deepEqual(await summariseInbox(locum), ['match_cancelled:1']);
});

test('cancelShifts skips an unknown shift and one of another poster', async () => {
  const { locum, shift } = await createMatch();

  const result = await cancelShifts(locum, [{ id: 'unknown' }, shift]);

  assert.deepEqual(listSkipReasons(result), ['SHIFT_NOT_FOUND', 'NOT_ALLOWED']);
});

test('expireShifts moves an ended shift to past and declines its responses', async () => {
  const { shift, response } = await createContestedShift({ shiftFields: { date: getRelativeDate(-1) } });

  await runSchedule('expireShifts');

  assertFields(await readShift(shift), { status: 'past', responseCount: 0 });
  assert.equal((await readResponse(response)).status, 'declined');
});

test('expireShifts leaves a running night shift open', async () => {
  const shift = await createShift(await createPoster(), { ...NIGHT_TIMES, date: getRelativeDate(1) });

  await runSchedule('expireShifts', getInstant(getRelativeDate(2), '03:30'));

  assert.equal((await readShift(shift)).status, 'open');
});

test('expireShifts keeps the match of a worked shift', async () => {
  const { locum, shift, response } = await createMatch();

  await runSchedule('expireShifts', getInstant(shift.date, '17:00'));

  assertFields(await readShift(shift), { status: 'past', matchedUserId: locum.id });
  assert.equal((await readResponse(response)).status, 'matched');
});

test('expireShifts keeps cancelledAt', async () => {
  const { poster, shift } = await createMatch();
  const cancelledAt = getInstant(shift.date, '07:00');
  await runAtInstant(cancelledAt, () => cancelShifts(poster, [shift]));

  await runSchedule('expireShifts', getInstant(shift.date, '17:00'));

  assertFields(await readShift(shift), { status: 'past', cancelledAt });
});

test('expireShifts ends the offer of a roster entry, which stays with its holder', async () => {
  const { holder, entry } = await createOffer();

  await runSchedule('expireShifts', getInstant(entry.date, '23:00'));

  assertFields(await readEntry(entry), { userId: holder.id, isOffered: false });
});

test('a second run of expireShifts changes nothing', async () => {
  const shift = await createShift(await createPoster(), { date: getRelativeDate(-1) });
  await runSchedule('expireShifts');
  const expiredShift = await readShift(shift);

  await runSchedule('expireShifts');

  assert.deepEqual(await readShift(shift), expiredShift);
});

test('expireShifts continues after its first page', async () => {
  const poster = await createPoster();
  const shift = await createShift(poster, { date: getRelativeDate(-1) });
  await storeCopies('shifts', shift, 250);

  await runSchedule('expireShifts');

  assert.equal((await findRecords('shifts', { posterId: poster.id, status: 'past' })).length, 251);
});
