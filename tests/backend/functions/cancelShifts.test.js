import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMatchedShift, createResponse, createShift, getRelativeDate } from '../../support/factories.js';
import {
  cancelShifts,
  createContestedShift,
  createMatch,
  listSkipReasons,
  readResponse,
  readShift,
  summariseInbox,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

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

test('cancelling several shifts notifies a responder once', async () => {
  const { poster, locum, shift } = await createContestedShift();
  const laterShift = await createShift(poster, { date: getRelativeDate(8) });
  await createResponse(locum, laterShift);

  await cancelShifts(poster, [shift, laterShift]);

  assert.deepEqual(await summariseInbox(locum), ['shift_cancelled:2']);
});

test('cancelling shifts does not notify their poster', async () => {
  const { poster, locum, shift } = await createContestedShift();
  const laterShift = await createShift(poster, { date: getRelativeDate(8) });
  await createResponse(locum, laterShift);

  await cancelShifts(poster, [shift, laterShift]);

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
