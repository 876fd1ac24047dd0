import assert from 'node:assert/strict';
import { test } from 'node:test';

import { matchesShiftFilter } from '../../functions/domain/shiftFilter.js';

const SHIFT = {
  practiceName: 'Praktijk De Linde',
  posterName: 'André Yılmaz',
  type: 'evening',
  date: '2027-07-05',
  lat: 52.1,
  lon: 5.1,
};
const FILTER = { lat: 52, lon: 5.1, radiusKm: 25, nameText: null, dateFrom: null, dateTo: null, types: [] };

for (const [changes, isExpectedToMatch] of [
  [{ nameText: 'andre' }, true],
  [{ nameText: 'yilmaz' }, true],
  [{ nameText: ' de LINDE' }, true],
  [{ nameText: 'jansen' }, false],
  [{ radiusKm: 10 }, false],
  [{ types: ['night', 'evening'] }, true],
  [{ types: ['night'] }, false],
  [{ dateFrom: '2027-07-05', dateTo: '2027-07-05' }, true],
  [{ dateFrom: '2027-07-06' }, false],
  [{ dateTo: '2027-07-04' }, false],
]) {
  test(`matchesShiftFilter is ${isExpectedToMatch} for ${JSON.stringify(changes)}`, () => {
    assert.equal(matchesShiftFilter(SHIFT, { ...FILTER, ...changes }), isExpectedToMatch);
  });
}
