import assert from 'node:assert/strict';
import { test } from 'node:test';

import { weekCopyFormSchema } from '../../functions/domain/schemas/rosterForms.js';
import { buildWeekCopies, listCopyPeriods } from '../../functions/domain/weekCopies.js';

const WEEK = { dateFrom: '2027-02-08', dateTo: '2027-02-14' };
const MONDAY = {
  post: 'Visitearts',
  type: 'evening',
  date: '2027-02-08',
  start: '17:00',
  end: '23:00',
  userId: 'sanne',
};

function copyOverMarch(options = {}) {
  return buildWeekCopies({
    sourceEntries: [MONDAY],
    existingEntries: [],
    dateFrom: '2027-03-01',
    dateTo: '2027-03-31',
    keepsMembers: false,
    idPrefix: 'form',
    now: Date.parse('2027-02-01T12:00:00Z'),
    ...options,
  });
}

function listDays(entries) {
  return entries.map((entry) => Number(entry.date.slice(8)));
}

test('an entry is copied to its weekday throughout the period', () => {
  assert.deepEqual(listDays(copyOverMarch()), [1, 8, 15, 22, 29]);
});

test('copies are vacant by default', () => {
  assert.equal(copyOverMarch()[0].userId, null);
});

test('copies keep their member on request', () => {
  assert.equal(copyOverMarch({ keepsMembers: true })[0].userId, 'sanne');
});

test('a repeated copy adds nothing', () => {
  assert.deepEqual(copyOverMarch({ existingEntries: copyOverMarch(), idPrefix: 'secondForm' }), []);
});

test('a post that is staffed twice gets only the missing copy', () => {
  const copies = copyOverMarch({
    sourceEntries: [MONDAY, MONDAY],
    existingEntries: [{ ...MONDAY, date: '2027-03-01' }],
    dateTo: '2027-03-08',
  });
  assert.deepEqual(listDays(copies), [1, 8, 8]);
});

test('copies of identical entries have distinct ids', () => {
  assert.equal(new Set(copyOverMarch({ sourceEntries: [MONDAY, MONDAY] }).map((copy) => copy.id)).size, 10);
});

test('an entry that a partial match has shortened is not copied again', () => {
  const existingEntries = [{ ...MONDAY, date: '2027-03-01', end: '20:00' }];
  assert.deepEqual(listDays(copyOverMarch({ existingEntries })), [8, 15, 22, 29]);
});

test('a copy that would already have ended is left out', () => {
  assert.deepEqual(listDays(copyOverMarch({ now: Date.parse('2027-03-22T22:30:00Z') })), [29]);
});

test('the suggested periods are the next week, the rest of its month and two more months', () => {
  assert.deepEqual(listCopyPeriods(WEEK, '2027-02-01'), [
    { month: null, dateFrom: '2027-02-15', dateTo: '2027-02-21' },
    { month: '2027-02', dateFrom: '2027-02-15', dateTo: '2027-02-28' },
    { month: '2027-03', dateFrom: '2027-03-01', dateTo: '2027-03-31' },
    { month: '2027-04', dateFrom: '2027-04-01', dateTo: '2027-04-30' },
  ]);
});

test('the periods suggested for a past week start today', () => {
  assert.equal(listCopyPeriods(WEEK, '2027-03-10')[0].dateFrom, '2027-03-10');
});

for (const [dateTo, isValid] of [
  ['2027-06-30', false],
  ['2027-07-01', true],
  ['2027-09-30', true],
  ['2027-10-01', false],
]) {
  test(`a copy from 2027-07-01 to ${dateTo} is ${isValid ? 'accepted' : 'refused'}`, () => {
    assert.equal(weekCopyFormSchema.isValidSync({ dateFrom: '2027-07-01', dateTo, keepsMembers: false }), isValid);
  });
}
