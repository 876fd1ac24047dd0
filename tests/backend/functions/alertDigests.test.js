import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../../functions/domain/amsterdamTime.js';
import { createAlertScenario, listInbox, listPushPayloads, postShift } from '../../support/alerts.js';
import { callFunction, runAtInstant, runSchedule } from '../../support/backend.js';
import { createResponse, createShift, getRelativeDate, storeRecord } from '../../support/factories.js';

const FIRST_DATE = getRelativeDate(1);
const SECOND_DATE = getRelativeDate(2);
const NOON = getInstant(FIRST_DATE, '12:00');
const DIGEST_INSTANT = getInstant(FIRST_DATE, '20:00');

async function createCappedScenario(heldCount = 0) {
  const { poster, locum } = await createAlertScenario();
  await storeRecord('alertCounters', { id: locum.id, userId: locum.id, date: FIRST_DATE, pushCount: 20, heldCount });
  return { poster, locum };
}

async function listDigestCounts(user) {
  return (await listInbox(user, { kind: 'alert_digest' })).map((digest) => digest.parameters.count);
}

test('25 separate shifts give 20 pushes, 25 inbox rows and one digest', async () => {
  const { poster, locum } = await createAlertScenario();

  for (let index = 0; index < 25; index += 1) {
    await runAtInstant(NOON, () => postShift(poster));
  }
  assert.equal(listPushPayloads(locum).length, 20);
  assert.equal((await listInbox(locum)).length, 25);

  await runSchedule('sendAlertDigests', DIGEST_INSTANT);
  assert.deepEqual(await listDigestCounts(locum), [5]);
  assert.equal(listPushPayloads(locum).length, 21);
});

test('a match is still pushed after the daily cap', async () => {
  const { poster, locum } = await createCappedScenario(5);
  const response = await createResponse(locum, await createShift(poster));

  await runAtInstant(NOON, () => callFunction(poster, 'matchResponse', { responseId: response.id }));

  assert.equal(listPushPayloads(locum).length, 1);
});

for (const [date, time, expectedCount] of [
  [FIRST_DATE, '23:59', 0],
  [SECOND_DATE, '00:00', 1],
]) {
  test(`after a capped day, an alert at ${time} in Amsterdam gives ${expectedCount} pushes`, async () => {
    const { poster, locum } = await createCappedScenario();

    await runAtInstant(getInstant(date, time), () => postShift(poster));

    assert.equal(listPushPayloads(locum).length, expectedCount);
  });
}

test("an alert held after 20:00 is in the next day's digest", async () => {
  const { poster, locum } = await createCappedScenario();
  await runAtInstant(getInstant(FIRST_DATE, '21:00'), () => postShift(poster));
  await runAtInstant(getInstant(SECOND_DATE, '09:00'), () => postShift(poster));

  await runSchedule('sendAlertDigests', getInstant(SECOND_DATE, '20:00'));

  assert.deepEqual(await listDigestCounts(locum), [1]);
});

test('a second run sends no second digest', async () => {
  const { locum } = await createCappedScenario(3);

  await runSchedule('sendAlertDigests', DIGEST_INSTANT);
  await runSchedule('sendAlertDigests', DIGEST_INSTANT);

  assert.deepEqual(await listDigestCounts(locum), [3]);
});

test('a user without held alerts gets no digest', async () => {
  const { locum } = await createCappedScenario();

  await runSchedule('sendAlertDigests', DIGEST_INSTANT);

  assert.deepEqual(await listInbox(locum), []);
});
