import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { runAtInstant, runSchedule } from '../../support/backend.js';
import { createPoster, createSeries, createShift, findRecords, getRelativeDate } from '../../support/factories.js';
import {
  cancelShifts,
  createContestedShift,
  createMatch,
  createOffer,
  NIGHT_TIMES,
  readEntry,
  readResponse,
  readShift,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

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
  await createSeries(poster, Array(201).fill(getRelativeDate(-1)));

  await runSchedule('expireShifts');

  assert.equal((await findRecords('shifts', { posterId: poster.id, status: 'past' })).length, 201);
});
