import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getCoveringCells } from '../../../functions/domain/geo.js';
import { getAvailabilityId } from '../../../functions/domain/ids.js';
import { assertRefusal } from '../../support/assertions.js';
import { callFunction } from '../../support/backend.js';
import {
  createMatchedShift,
  createMembership,
  createOrganisation,
  createPoster,
  createRosterEntry,
  createSeries,
  createShift,
  createUser,
  findRecords,
  getPointNearHome,
  getRelativeDate,
  storeRecord,
  updateRecord,
} from '../../support/factories.js';

const DATES = [7, 8, 9].map(getRelativeDate);

function markDate(locum, date, status = 'available') {
  return storeRecord('availability', {
    id: getAvailabilityId(locum.id, date),
    userId: locum.id,
    date,
    status,
    dayParts: ['day'],
  });
}

async function createFindableLocum(poster, dates = DATES) {
  const home = getPointNearHome(poster, 24);
  const locum = await createUser({ homeLat: home.lat, homeLon: home.lon });
  await updateRecord(`users/${locum.id}`, {
    'settings.isFindable': true,
    'settings.travelGeohashes': getCoveringCells(home, 25),
  });
  await Promise.all(dates.map((date) => markDate(locum, date)));
  return locum;
}

async function createOpenSeries(fields) {
  const poster = await createPoster();
  const shiftIds = (await createSeries(poster, DATES, fields)).map((shift) => shift.id);
  const listLocums = async (caller = poster) => (await callFunction(caller, 'listAvailableLocums', { shiftIds })).items;
  const askLocum = (locum) => callFunction(poster, 'inviteLocumToShifts', { shiftIds, userId: locum.id });
  return { poster, shiftIds, listLocums, askLocum };
}

test("a listed locum shows the profile and the poster's own shifts, and nothing else", async () => {
  const { poster, shiftIds, listLocums } = await createOpenSeries();
  const locum = await createFindableLocum(poster, [DATES[0], DATES[2], getRelativeDate(10)]);

  assert.deepEqual(await listLocums(), [
    {
      id: locum.id,
      name: locum.name,
      role: 'locum',
      placeName: 'Utrecht',
      hasWorkedBefore: false,
      isAsked: false,
      shiftIds: [shiftIds[0], shiftIds[2]],
    },
  ]);
});

const EXCLUSIONS = {
  'not findable': (locum) => updateRecord(`users/${locum.id}`, { 'settings.isFindable': false }),
  'too far away': (locum) => updateRecord(`users/${locum.id}`, { 'settings.travelRadiusKm': 23 }),
  suspended: (locum) => updateRecord(`users/${locum.id}`, { status: 'suspended' }),
  busy: (locum) => markDate(locum, DATES[0], 'busy'),
  'matched elsewhere': async (locum) => createMatchedShift(await createPoster(), locum, { date: DATES[0] }),
  'on a roster': async (locum) =>
    createRosterEntry(await createOrganisation(), locum, { date: DATES[0], start: '16:00' }),
};

for (const [description, excludeLocum] of Object.entries(EXCLUSIONS)) {
  test(`a locum who is ${description} is not listed`, async () => {
    const { poster, listLocums } = await createOpenSeries();
    await excludeLocum(await createFindableLocum(poster, [DATES[0]]));

    assert.deepEqual(await listLocums(), []);
  });
}

test('a locum who worked for the poster before comes first, also with fewer dates', async () => {
  const { poster, listLocums } = await createOpenSeries();
  const newLocum = await createFindableLocum(poster);
  const formerLocum = await createFindableLocum(poster, [DATES[0]]);
  await createMatchedShift(poster, formerLocum, { date: getRelativeDate(-30), status: 'past' });

  assert.deepEqual(
    (await listLocums()).map((locum) => locum.id),
    [formerLocum.id, newLocum.id],
  );
});

test("an organisation's shift lists only members, also to a coordinator who did not post it", async () => {
  const organisation = await createOrganisation();
  const { poster, listLocums } = await createOpenSeries({ organisationId: organisation.id });
  const [member, coordinator] = await Promise.all([
    createFindableLocum(poster),
    createUser(),
    createFindableLocum(poster),
  ]);
  await createMembership(organisation, member);
  await createMembership(organisation, coordinator, { role: 'coordinator' });

  assert.deepEqual(
    (await listLocums(coordinator)).map((locum) => locum.id),
    [member.id],
  );
});

test('two pages list each of 35 locums once', async () => {
  const { poster, shiftIds } = await createOpenSeries();
  const locums = await Promise.all(Array.from({ length: 35 }, () => createFindableLocum(poster, [DATES[0]])));

  const firstPage = await callFunction(poster, 'listAvailableLocums', { shiftIds });
  const secondPage = await callFunction(poster, 'listAvailableLocums', { shiftIds, cursor: firstPage.nextCursor });

  const listedIds = [...firstPage.items, ...secondPage.items].map((locum) => locum.id);
  assert.deepEqual(listedIds.sort(), locums.map((locum) => locum.id).sort());
});

test("listAvailableLocums refuses another user's shifts", async () => {
  const { listLocums } = await createOpenSeries();

  await assertRefusal(listLocums(await createUser()), 'NOT_ALLOWED');
});

test("listAvailableLocums refuses another user's shift among the caller's own", async () => {
  const { poster, shiftIds } = await createOpenSeries();
  const foreignShift = await createShift(await createPoster(), { seriesId: shiftIds[0] });

  await assertRefusal(
    callFunction(poster, 'listAvailableLocums', { shiftIds: [...shiftIds, foreignShift.id] }),
    'NOT_ALLOWED',
  );
});

test('a locum who is asked twice for a series gets one notification, which opens their own dates', async () => {
  const { poster, shiftIds, askLocum } = await createOpenSeries();
  const locum = await createFindableLocum(poster, DATES.slice(1));

  await askLocum(locum);
  await askLocum(locum);

  const notifications = await findRecords('notifications', { userId: locum.id });
  assert.deepEqual(
    notifications.map(({ path }) => path),
    [`shifts/${shiftIds[1]}?respondTo=${shiftIds[1]},${shiftIds[2]}`],
  );
});

test('an asked locum is listed as asked', async () => {
  const { poster, listLocums, askLocum } = await createOpenSeries();

  await askLocum(await createFindableLocum(poster));

  assert.equal((await listLocums())[0].isAsked, true);
});

test('a locum who is not findable cannot be asked', async () => {
  const { askLocum } = await createOpenSeries();

  await assertRefusal(askLocum(await createUser()), 'LOCUM_NOT_AVAILABLE');
});
