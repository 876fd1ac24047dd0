import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchesShiftFilter } from '../../../functions/domain/shiftFilter.js';
import { fetchSearchPage } from '../../../lib/api/search.js';
import {
  createMembership,
  createOrganisation,
  createPoster,
  createShift,
  getPointNearHome,
  getRelativeDate,
} from '../../support/factories.js';
import { getFirestoreAs } from '../../support/rules.js';
import { fetchSearchResults, listBaselineShifts } from '../../support/search.js';

/** Returns a member of an organisation, their client, and a filter of 10 km around their home. */
async function createSearch() {
  const [user, organisation] = await Promise.all([createPoster(), createOrganisation()]);
  await createMembership(organisation, user);
  const range = { dateFrom: getRelativeDate(2), dateTo: getRelativeDate(30) };
  const filter = {
    ...getPointNearHome(user, 0),
    ...range,
    radiusKm: 10,
    types: [],
    organisationIds: [organisation.id],
  };
  return { user, organisation, filter, firebase: { firestore: getFirestoreAs(user) } };
}

function createShifts(user, shiftCount, getFields = () => ({})) {
  return Promise.all(Array.from({ length: shiftCount }, (_, index) => createShift(user, getFields(index))));
}

async function assertEqualsBaseline({ firebase, filter }, resultCount) {
  const baselineShifts = (await listBaselineShifts(filter.dateFrom)).filter((shift) =>
    matchesShiftFilter(shift, filter),
  );
  const shifts = await fetchSearchResults(firebase, filter, resultCount);
  assert.notEqual(shifts.length, 0);
  assert.deepEqual(
    shifts.map((shift) => shift.id),
    baselineShifts.slice(0, resultCount).map((shift) => shift.id),
  );
}

test('search returns what the plain date query with haversine returns', async () => {
  const search = await createSearch();
  await createShifts(search.user, 81, (index) => ({
    lat: getPointNearHome(search.user, 3.3 * ((index % 9) - 4)).lat,
    lon: search.user.homeLon + 0.03 * (Math.floor(index / 9) - 4),
    date: getRelativeDate(index % 35),
  }));

  await assertEqualsBaseline(search, Infinity);
});

test('organisation offers are merged in date order after every page', async () => {
  const search = await createSearch();
  const organisationId = search.organisation.id;
  await createShifts(search.user, 70, (index) => ({ date: getRelativeDate(2 + (index % 10)) }));
  await createShifts(search.user, 40, (index) => ({ date: getRelativeDate(2 + (index % 20)), organisationId }));

  for (const resultCount of [20, 50, 80, 110]) {
    await assertEqualsBaseline(search, resultCount);
  }
});

test('shifts outside the bounding box of the radius are not read', async () => {
  const { user, firebase, filter } = await createSearch();
  await createShifts(user, 60, (index) => getPointNearHome(user, index % 2 === 0 ? 10.5 : -10.5));

  assert.deepEqual(await fetchSearchPage(firebase, filter, null), { items: [], nextCursor: null });
});

test('each further page doubles the number of shifts read', async () => {
  const { user, firebase, filter } = await createSearch();
  await createShifts(user, 125);

  const pages = [await fetchSearchPage(firebase, filter, null)];
  while (pages.at(-1).nextCursor) {
    pages.push(await fetchSearchPage(firebase, filter, pages.at(-1).nextCursor));
  }

  assert.deepEqual(
    pages.map((page) => page.items.length),
    [30, 30, 60, 5],
  );
});
