import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  createAlertScenario,
  createNeighbour,
  createSavedFilter,
  deliverShiftCreated,
  listFutureDates,
  listInbox,
  listPushPayloads,
  markDatesBusy,
  postSeries,
  postShift,
} from '../../support/alerts.js';
import { callFunction } from '../../support/backend.js';
import {
  createMembership,
  createOrganisation,
  createPoster,
  createResponse,
  createSeries,
  createShift,
  getPointNearHome,
  getRelativeDate,
  readRecord,
  updateRecord,
} from '../../support/factories.js';

test('a matching shift gives one push that opens it', async () => {
  const { poster, locum } = await createAlertScenario();

  const shift = await postShift(poster, getPointNearHome(locum, 10));

  const [notification] = await listInbox(locum);
  assert.deepEqual(
    listPushPayloads(locum).map(({ title, data }) => ({ title, data })),
    [{ title: 'Nieuwe dagdienst in Zeist', data: { notificationId: notification.id, path: `shifts/${shift.id}` } }],
  );
});

test('an alert names its shift and its filter', async () => {
  const { poster, locum, filter } = await createAlertScenario();

  const shift = await postShift(poster);

  const [{ shiftId, filterId }] = await listInbox(locum);
  assert.deepEqual({ shiftId, filterId }, { shiftId: shift.id, filterId: filter.id });
});

test("a push is in the recipient's language", async () => {
  const { poster, locum } = await createAlertScenario({ locumFields: { locale: 'en' } });

  await postShift(poster);

  assert.equal(listPushPayloads(locum)[0].title, 'New day shift in Zeist');
});

test('three matching filters give one push', async () => {
  const { poster, locum } = await createAlertScenario();
  await createSavedFilter(locum, { index: 1, radiusKm: 5 });
  await createSavedFilter(locum, { index: 2, radiusKm: 100 });

  await postShift(poster);

  assert.equal(listPushPayloads(locum).length, 1);
});

test('a 60-date series gives one push', async () => {
  const { poster, locum } = await createAlertScenario();

  await postSeries(poster, listFutureDates(60));

  assert.equal(listPushPayloads(locum).length, 1);
  assert.match(listPushPayloads(locum)[0].body, /60 dagen/);
});

test('a series of which only the last date matches gives one push that opens that date', async () => {
  const dates = listFutureDates(5);
  const { poster, locum } = await createAlertScenario({ filterFields: { dateFrom: dates.at(-1) } });

  const shifts = await postSeries(poster, dates);

  const paths = listPushPayloads(locum).map((payload) => payload.data.path);
  assert.deepEqual(paths, [`shifts/${shifts.at(-1).id}`]);
});

test('a series of 70 dates and mixed types alerts for its one shift of the chosen type', async () => {
  const { poster, locum } = await createAlertScenario({ filterFields: { types: ['weekend'] } });
  const shifts = await createSeries(poster, listFutureDates(70));
  await updateRecord(`shifts/${shifts[68].id}`, { type: 'weekend' });

  await deliverShiftCreated(shifts[0]);

  assert.equal((await listInbox(locum))[0].path, `shifts/${shifts[68].id}`);
});

test("another poster's shift with the same seriesId is not part of the series", async () => {
  const { poster, locum } = await createAlertScenario();
  const [firstShift] = await createSeries(poster, listFutureDates(2));
  const otherFields = { seriesId: firstShift.id, date: getRelativeDate(30), ...getPointNearHome(poster, 0) };
  await createShift(await createPoster(), otherFields);

  await deliverShiftCreated(firstShift);

  assert.equal((await listInbox(locum))[0].parameters.count, 2);
});

test('a trigger delivered twice changes nothing the second time', async () => {
  const { poster, locum } = await createAlertScenario();
  const readState = async () => [
    await listInbox(locum),
    await readRecord(`alertCounters/${locum.id}`),
    listPushPayloads(locum),
  ];
  const shift = await postShift(poster);
  const expectedState = await readState();

  await deliverShiftCreated(shift);

  assert.deepEqual(await readState(), expectedState);
});

test('two simultaneous deliveries of a trigger give one push', async () => {
  const { poster, locum } = await createAlertScenario();
  const shift = await createShift(poster);

  await Promise.all([deliverShiftCreated(shift), deliverShiftCreated(shift)]);

  assert.equal(listPushPayloads(locum).length, 1);
});

test('the remainder of a partial match alerts other locums, and not the matched one', async () => {
  const { poster, locum } = await createAlertScenario();
  const otherLocum = await createNeighbour(poster);
  await createSavedFilter(otherLocum);
  const response = await createResponse(locum, await createShift(poster), { availFrom: '08:00', availTo: '13:00' });
  const { remainderIds } = await callFunction(poster, 'matchResponse', { responseId: response.id });

  await deliverShiftCreated({ id: remainderIds[0] });

  assert.equal((await listInbox(otherLocum, { kind: 'shift_alert' })).length, 1);
  assert.equal((await listInbox(locum, { kind: 'shift_alert' })).length, 0);
});

for (const [description, scenarioFields] of Object.entries({
  'a filter with notifications off': { filterFields: { notify: false } },
  'a filter for another type': { filterFields: { types: ['night'] } },
  'a filter for another name': { filterFields: { nameText: 'vechtzicht' } },
  'a filter for earlier dates': { filterFields: { dateTo: getRelativeDate(2) } },
  'a pending user': { locumFields: { status: 'pending' } },
  'a suspended user': { locumFields: { status: 'suspended' } },
})) {
  test(`${description} gets no alert`, async () => {
    const { poster, locum } = await createAlertScenario(scenarioFields);

    await postShift(poster);

    assert.deepEqual(await listInbox(locum), []);
  });
}

test('a shift just beyond the radius gives no alert', async () => {
  const { poster, locum } = await createAlertScenario();

  await postShift(poster, getPointNearHome(locum, 30.2));

  assert.deepEqual(await listInbox(locum), []);
});

test('nobody is alerted to their own shift', async () => {
  const { locum } = await createAlertScenario();

  await postShift(locum);

  assert.deepEqual(await listInbox(locum), []);
});

test('a shift that was cancelled before its trigger ran gives no alert', async () => {
  const { poster, locum } = await createAlertScenario();

  await postShift(poster, { status: 'cancelled' });

  assert.deepEqual(await listInbox(locum), []);
});

for (const [status, expectedCount] of Object.entries({ accepted: 1, applied: 0, left: 0 })) {
  test(`an organisation's shift gives ${expectedCount} alerts with a membership that is ${status}`, async () => {
    const { poster, locum } = await createAlertScenario();
    const organisation = await createOrganisation();
    await createMembership(organisation, locum, { status });

    await postShift(poster, { organisationId: organisation.id });

    assert.equal((await listInbox(locum)).length, expectedCount);
  });
}

for (const dateCount of [1, 35]) {
  test(`an offer of ${dateCount} dates that are all marked busy gives no alert`, async () => {
    const { poster, locum } = await createAlertScenario();
    const dates = listFutureDates(dateCount);
    await markDatesBusy(locum, dates);

    await postSeries(poster, dates);

    assert.deepEqual(await listInbox(locum), []);
  });
}

test('the alert of a series counts only the dates that are not marked busy', async () => {
  const { poster, locum } = await createAlertScenario();
  const dates = listFutureDates(5);
  await markDatesBusy(locum, [dates[0], dates[3]]);

  await postSeries(poster, dates);

  assert.match(listPushPayloads(locum)[0].body, /3 dagen/);
});
