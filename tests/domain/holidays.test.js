import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findPublicHoliday } from '../../functions/domain/holidays.js';

for (const [date, expectedHoliday] of [
  ['2027-03-28', 'easterSunday'],
  ['2027-05-06', 'ascensionDay'],
  ['2028-06-05', 'whitMonday'],
  ['2038-04-25', 'easterSunday'],
  ['2049-04-18', 'easterSunday'],
  ['2027-04-27', 'kingsDay'],
  ['2031-04-26', 'kingsDay'],
  ['2031-04-27', null],
]) {
  test(`findPublicHoliday returns ${expectedHoliday} for ${date}`, () => {
    assert.equal(findPublicHoliday(date), expectedHoliday);
  });
}
