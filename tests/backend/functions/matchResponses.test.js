import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getResponseId } from '../../../functions/domain/ids.js';
import { listFutureDates } from '../../support/alerts.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import {
  createMatchedShift,
  createOrganisation,
  createPoster,
  createResponse,
  createRosterEntry,
  createSeries,
  createShift,
  createUser,
  getRelativeDate,
  readRecord,
  updateRecord,
} from '../../support/factories.js';
import {
  createContestedShift,
  createMatch,
  EVENING_TIMES,
  findNotification,
  listIds,
  matchResponse,
  NIGHT_TIMES,
  readResponse,
  readShift,
  summariseInbox,
} from '../../support/planning.js';
import { assertFields } from '../../support/planningAssertions.js';

function matchResponses(user, responses) {
  return callFunction(user, 'matchResponses', { responseIds: listIds(responses) });
}

function getMatchContact(user, shift) {
  return callFunction(user, 'getMatchContact', { shiftId: shift.id });
}

async function createRespondedSeries(dates) {
  const [poster, locum, otherLocum] = await Promise.all([createPoster(), createUser(), createUser()]);
  const shifts = await createSeries(poster, dates);
  async function respondToSeries(user) {
    await callFunction(user, 'respondToShifts', { shiftIds: listIds(shifts), availability: 'full' });
    return shifts.map((shift) => ({ id: getResponseId(shift.id, user.id) }));
  }
  const [responses, otherResponses] = [await respondToSeries(locum), await respondToSeries(otherLocum)];
  return { poster, locum, otherLocum, responses, otherResponses };
}

test('a match fills the shift', async () => {
  const { locum, shift } = await createMatch();

  assertFields(await readShift(shift), { status: 'filled', matchedUserId: locum.id, matchedUserName: locum.name });
});

test('a match marks the chosen response and declines the other', async () => {
  const { response, otherResponse } = await createMatch();

  assert.equal((await readResponse(response)).status, 'matched');
  assert.equal((await readResponse(otherResponse)).status, 'declined');
});

test('matching 60 dates gives each responder one notification', async () => {
  const { poster, locum, otherLocum, responses } = await createRespondedSeries(listFutureDates(60));

  await matchResponses(poster, responses);

  assert.deepEqual(await summariseInbox(locum), ['response_matched:60']);
  assert.deepEqual(await summariseInbox(otherLocum), ['response_declined:60']);
});

test('a locum who gets part of a series has one notification, which mentions the rest', async () => {
  const { poster, locum, responses, otherResponses } = await createRespondedSeries(listFutureDates(3));

  await matchResponses(poster, [otherResponses[0], responses[1], responses[2]]);

  assert.deepEqual(await summariseInbox(locum), ['response_matched:2']);
  assert.match((await findNotification(locum, 'response_matched')).body, /news about other shifts/);
});

test('one call does not book a locum for two overlapping shifts', async () => {
  const { poster, responses } = await createRespondedSeries([getRelativeDate(7), getRelativeDate(7)]);

  const { skipped } = await matchResponses(poster, responses);

  assert.deepEqual(skipped, [{ id: responses[1].id, reason: 'LOCUM_NOT_AVAILABLE' }]);
});

test("each match writes the locum's booking lock, on which concurrent bookings conflict", async () => {
  const { poster, locum } = await createMatch();
  const response = await createResponse(locum, await createShift(poster, EVENING_TIMES));
  const { version } = await readRecord(`bookingLocks/${locum.id}`);

  await matchResponse(poster, response);

  assert.ok((await readRecord(`bookingLocks/${locum.id}`)).version > version);
});

test('one call does not fill a shift twice', async () => {
  const { poster, response, otherResponse } = await createContestedShift();

  const { skipped } = await matchResponses(poster, [response, otherResponse]);

  assert.deepEqual(skipped, [{ id: otherResponse.id, reason: 'SHIFT_NOT_OPEN' }]);
});

test("a match withdraws the locum's overlapping response and says so", async () => {
  const { poster, locum, response } = await createContestedShift();
  const overlappingShift = await createShift(await createPoster());
  const overlappingResponse = await createResponse(locum, overlappingShift);

  await matchResponse(poster, response);

  assert.equal((await readResponse(overlappingResponse)).status, 'withdrawn');
  assert.equal((await readShift(overlappingShift)).responseCount, 0);
  assert.match((await findNotification(locum, 'response_matched')).body, /same time were withdrawn/);
});

test("a match keeps the locum's adjacent response", async () => {
  const { poster, locum, response } = await createContestedShift();
  const adjacentResponse = await createResponse(locum, await createShift(poster, EVENING_TIMES));

  await matchResponse(poster, response);

  assert.equal((await readResponse(adjacentResponse)).status, 'sent');
});

test('matchResponse refuses a locum whose roster entry of the night before overlaps', async () => {
  const { poster, locum, response } = await createContestedShift();
  await createRosterEntry(await createOrganisation(), locum, {
    ...NIGHT_TIMES,
    date: getRelativeDate(6),
    end: '08:30',
  });

  await assertRefusal(matchResponse(poster, response), 'LOCUM_NOT_AVAILABLE');
});

test('matchResponse refuses a suspended locum', async () => {
  const { poster, locum, response } = await createContestedShift();
  await updateRecord(`users/${locum.id}`, { status: 'suspended' });

  await assertRefusal(matchResponse(poster, response), 'LOCUM_NOT_AVAILABLE');
});

test('matchResponse refuses a withdrawn response', async () => {
  const { poster, locum, shift, response } = await createContestedShift();
  await callFunction(locum, 'withdrawResponse', { shiftId: shift.id });

  await assertRefusal(matchResponse(poster, response), 'LOCUM_NOT_AVAILABLE');
});

test('matchResponse refuses a shift that has ended', async () => {
  const { poster, response } = await createContestedShift({ shiftFields: { date: getRelativeDate(-1) } });

  await assertRefusal(matchResponse(poster, response), 'SHIFT_NOT_OPEN');
});

test('matchResponse refuses the responder', async () => {
  const { locum, response } = await createContestedShift();

  await assertRefusal(matchResponse(locum, response), 'NOT_ALLOWED');
});

test("getMatchContact gives each party the other's phone number", async () => {
  const [poster, locum] = [await createPoster({ phone: '0301234567' }), await createUser({ phone: '0612345678' })];
  const shift = await createMatchedShift(poster, locum);

  assert.deepEqual(await getMatchContact(poster, shift), { userId: locum.id, name: locum.name, phone: locum.phone });
  assert.deepEqual(await getMatchContact(locum, shift), { userId: poster.id, name: poster.name, phone: poster.phone });
});

test('getMatchContact withholds the phone number of a suspended account', async () => {
  const poster = await createPoster();
  const shift = await createMatchedShift(poster, await createUser({ phone: '0612345678', status: 'suspended' }));

  assert.equal((await getMatchContact(poster, shift)).phone, null);
});

test('getMatchContact refuses a declined responder', async () => {
  const { otherLocum, shift } = await createMatch();

  await assertRefusal(getMatchContact(otherLocum, shift), 'NOT_ALLOWED');
});

test('getMatchContact refuses a shift without a match', async () => {
  const { poster, shift } = await createContestedShift();

  await assertRefusal(getMatchContact(poster, shift), 'SHIFT_NOT_FILLED');
});
