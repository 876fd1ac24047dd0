import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  buildSavedFilter,
  findSavedFilter,
  findUnusedFilterId,
  getSavedCriteria,
} from '../../functions/domain/savedFilters.js';

const ACCOUNT = { id: 'sanne', homePlace: 'Utrecht', homeLat: 52.09, homeLon: 5.12 };
const ZEIST = { placeName: 'Zeist', postcode: null, lat: 52.08, lon: 5.24 };
const CRITERIA = {
  nameText: null,
  place: null,
  radiusKm: 25,
  dateFrom: null,
  dateTo: null,
  types: ['night', 'evening'],
};

function buildFilter(changes) {
  return buildSavedFilter({ account: ACCOUNT, criteria: { ...CRITERIA, ...changes }, notify: true });
}

test('a filter without a place stores the home location', () => {
  const { placeName, lat, lon, usesHomeLocation } = buildFilter();

  assert.deepEqual([placeName, lat, lon, usesHomeLocation], ['Utrecht', 52.09, 5.12, true]);
});

for (const place of [null, ZEIST]) {
  test(`criteria with place=${place?.placeName ?? null} survive saving`, () => {
    assert.deepEqual(getSavedCriteria(buildFilter({ place })), { ...CRITERIA, place });
  });
}

test('a saved filter is found whatever the order of its types and the spaces in its name', () => {
  const filter = buildFilter();

  assert.equal(findSavedFilter([filter], { ...CRITERIA, nameText: ' ', types: ['evening', 'night'] }), filter);
});

test('a filter for another place is not found', () => {
  assert.equal(findSavedFilter([buildFilter()], { ...CRITERIA, place: ZEIST }), null);
});

test('the id of a deleted filter is reused', () => {
  assert.equal(findUnusedFilterId('sanne', [{ id: 'sanne_0' }, { id: 'sanne_2' }]), 'sanne_1');
});

test('there is no id for a 21st filter', () => {
  const filters = Array.from({ length: 20 }, (_, index) => ({ id: `sanne_${index}` }));

  assert.equal(findUnusedFilterId('sanne', filters), null);
});
