import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createEntryStateGetter } from '../../app/protected/rosterEditor/entryStates.js';
import { findDoubleBookedIds, sumMemberMinutes } from '../../functions/domain/rosterPlanning.js';

const NOW = Date.parse('2027-03-01T12:00:00Z');
const VACANCY = {
  id: 'vacancy',
  type: 'evening',
  date: '2027-03-08',
  start: '17:00',
  end: '23:00',
  status: 'draft',
  userId: null,
  shiftId: null,
};
const OWN_EVENING = { ...VACANCY, id: 'evening', userId: 'sanne' };
const OWN_NIGHT = { ...OWN_EVENING, id: 'night', type: 'night', start: '23:00', end: '08:00' };

/** Returns the state of the first of `entries` while Sanne is being assigned. */
function getAssignmentState(entries, busyEntryIds = []) {
  const context = { entries, weekEntries: entries, selectedIds: null, member: { id: 'sanne' }, busyEntryIds, now: NOW };
  return createEntryStateGetter(context)(entries[0]);
}

test('a night counts in full towards the month in which it starts', () => {
  const entries = [{ ...OWN_NIGHT, date: '2027-03-31' }, { ...OWN_NIGHT, date: '2027-02-28' }, VACANCY];
  assert.equal(sumMemberMinutes(entries, { userId: 'sanne', month: '2027-03' }), 540);
});

test('overlapping entries of one member are double-booked, also across midnight', () => {
  const morning = { ...OWN_EVENING, id: 'morning', date: '2027-03-09', start: '07:00', end: '12:00' };
  assert.deepEqual(findDoubleBookedIds([OWN_EVENING, OWN_NIGHT, morning]), ['night', 'morning']);
});

test('overlapping vacancies are not double-booked', () => {
  assert.deepEqual(findDoubleBookedIds([VACANCY, { ...VACANCY, id: 'second' }]), []);
});

test('a member can take a vacancy that adjoins their own entry', () => {
  assert.deepEqual(getAssignmentState([VACANCY, OWN_NIGHT]), { control: 'unchecked', warning: null });
});

test('a member cannot take a vacancy that overlaps their own draft', () => {
  assert.equal(getAssignmentState([VACANCY, OWN_EVENING]).control, 'busy');
});

test('a member cannot take a vacancy while they work elsewhere', () => {
  assert.equal(getAssignmentState([VACANCY], ['vacancy']).control, 'busy');
});

test('a draft that conflicts with work elsewhere can be released and carries a warning', () => {
  assert.deepEqual(getAssignmentState([OWN_EVENING], ['evening']), { control: 'checked', warning: 'doubleBooked' });
});

test('a vacancy within 8 hours after a night shift carries a warning', () => {
  const afternoon = { ...VACANCY, date: '2027-03-09', start: '13:00' };
  assert.deepEqual(getAssignmentState([afternoon, OWN_NIGHT]), { control: 'unchecked', warning: 'shortRest' });
});

test("a tap opens the member's taken-over entry instead of releasing it", () => {
  assert.equal(getAssignmentState([{ ...OWN_EVENING, status: 'published', shiftId: 'shift' }]).control, 'checkedLink');
});

for (const [description, entry] of [
  ["a colleague's entry", { ...VACANCY, userId: 'joost' }],
  ['an entry that has ended', { ...VACANCY, date: '2027-02-01' }],
]) {
  test(`a tap opens ${description} instead of toggling it`, () => {
    assert.equal(getAssignmentState([entry]).control, 'link');
  });
}
