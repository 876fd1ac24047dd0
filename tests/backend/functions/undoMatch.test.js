import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { assertRefusal } from '../../support/assertions.js';
import { runAtInstant } from '../../support/backend.js';
import { createMatchedShift, updateRecord } from '../../support/factories.js';
import {
  createContestedShift,
  createMatch,
  findNotification,
  readResponse,
  readShift,
  summariseInbox,
  undoMatch,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

test('undoMatch reopens the shift', async () => {
  const { poster, shift } = await createMatch();

  await undoMatch(poster, shift);

  assertFields(await readShift(shift), { status: 'open', matchedUserId: null, matchedUserName: null });
});

test('undoMatch by the poster returns the matched and declined responses to sent', async () => {
  const { poster, shift, response, otherResponse } = await createMatch();

  await undoMatch(poster, shift);

  assert.equal((await readResponse(response)).status, 'sent');
  assert.equal((await readResponse(otherResponse)).status, 'sent');
});

test('undoMatch by the poster notifies the locum once', async () => {
  const { poster, locum, shift } = await createMatch();

  await undoMatch(poster, shift);

  assert.deepEqual(await summariseInbox(locum), ['match_undone:1', 'response_matched:1']);
});

test('undoMatch by the locum withdraws their response', async () => {
  const { locum, shift, response } = await createMatch();

  await undoMatch(locum, shift, { reason: 'Griep' });

  assert.equal((await readResponse(response)).status, 'withdrawn');
});

test("the locum's reason reaches the poster and no other responder", async () => {
  const { poster, locum, otherLocum, shift } = await createMatch();

  await undoMatch(locum, shift, { reason: 'Griep' });

  assert.match((await findNotification(poster, 'match_returned')).body, /Griep/);
  assert.equal((await findNotification(otherLocum, 'shift_reopened')).parameters.reason, undefined);
});

test('a declined responder who is now booked stays declined', async () => {
  const { poster, otherLocum, shift, otherResponse } = await createMatch();
  await createMatchedShift(poster, otherLocum);

  await undoMatch(poster, shift);

  assert.equal((await readResponse(otherResponse)).status, 'declined');
});

test('a declined responder who is now suspended stays declined', async () => {
  const { poster, otherLocum, shift, otherResponse } = await createMatch();
  await updateRecord(`users/${otherLocum.id}`, { status: 'suspended' });

  await undoMatch(poster, shift);

  assert.equal((await readResponse(otherResponse)).status, 'declined');
});

test('undoMatch accepts a shift in its last minute', async () => {
  const { locum, shift } = await createMatch();

  await runAtInstant(getInstant(shift.date, '16:59'), () => undoMatch(locum, shift));

  assert.equal((await readShift(shift)).status, 'open');
});

test('undoMatch refuses a shift that has ended', async () => {
  const { locum, shift } = await createMatch();

  await runAtInstant(getInstant(shift.date, '17:00'), () => assertRefusal(undoMatch(locum, shift), 'SHIFT_ENDED'));
});

test('undoMatch refuses an open shift', async () => {
  const { poster, shift } = await createContestedShift();

  await assertRefusal(undoMatch(poster, shift), 'SHIFT_NOT_FILLED');
});

test('undoMatch refuses a declined responder', async () => {
  const { otherLocum, shift } = await createMatch();

  await assertRefusal(undoMatch(otherLocum, shift), 'NOT_ALLOWED');
});
