import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant } from '../../functions/domain/amsterdamTime.js';
import { buildBoardRows, findUrgentVacancies, getElapsedFraction } from '../../functions/domain/board.js';

const YESTERDAY = '2027-02-03';
const TODAY = '2027-02-04';
const TOMORROW = '2027-02-05';
const EVENING = { post: 'Visitearts', type: 'evening', date: TODAY, start: '17:00', end: '23:00', userId: 'sanne' };
const NIGHT = { ...EVENING, type: 'night', start: '23:00', end: '08:00' };
const VACANT_EVENING = { ...EVENING, userId: null };
const VACANT_NIGHT = { ...NIGHT, userId: null };

function listStatuses(entries, time) {
  return buildBoardRows(entries, getInstant(TODAY, time)).map((row) => row.status);
}

function findVacanciesAt(entries, time) {
  return findUrgentVacancies(entries, getInstant(TODAY, time));
}

for (const [time, expectedStatuses] of [
  ['16:59', ['next', 'planned']],
  ['17:00', ['running', 'next']],
  ['23:00', ['done', 'running']],
]) {
  test(`at ${time} the evening and the night are ${expectedStatuses.join(' and ')}`, () => {
    assert.deepEqual(listStatuses([NIGHT, EVENING], time), expectedStatuses);
  });
}

test('entries that start together are all next', () => {
  assert.deepEqual(listStatuses([EVENING, { ...EVENING, post: 'Regiearts' }], '12:00'), ['next', 'next']);
});

test('a vacancy does not take the status next from a later entry', () => {
  assert.deepEqual(listStatuses([VACANT_EVENING, NIGHT], '12:00'), ['vacant', 'next']);
});

test('a vacancy stays vacant after its start', () => {
  assert.deepEqual(listStatuses([VACANT_EVENING], '18:00'), ['vacant']);
});

test('at 01:55 the entry that began at 23:00 comes first', () => {
  assert.deepEqual(listStatuses([EVENING, { ...NIGHT, date: YESTERDAY }], '01:55'), ['running', 'next']);
});

test("last night's entry leaves the board when it ends", () => {
  assert.deepEqual(listStatuses([{ ...NIGHT, date: YESTERDAY }], '08:00'), []);
});

test('an entry that ended at midnight is not on the next board', () => {
  assert.deepEqual(listStatuses([{ ...EVENING, date: YESTERDAY, end: '00:00' }], '00:00'), []);
});

test("tomorrow's entries are not on the board", () => {
  assert.deepEqual(listStatuses([{ ...EVENING, date: TOMORROW }], '23:59'), []);
});

test('the elapsed fraction counts real time on a clock-change night', () => {
  assert.equal(getElapsedFraction({ ...NIGHT, date: '2027-03-27' }, getInstant('2027-03-28', '04:00')), 0.5);
});

test('vacancies that are all night shifts have timing night', () => {
  assert.deepEqual(findVacanciesAt([EVENING, VACANT_NIGHT], '18:42'), { timing: 'night', entries: [VACANT_NIGHT] });
});

test('vacancies of different types have timing today', () => {
  assert.equal(findVacanciesAt([VACANT_EVENING, VACANT_NIGHT], '12:00').timing, 'today');
});

test("tomorrow's vacancies are urgent once today's have ended", () => {
  assert.equal(findVacanciesAt([VACANT_EVENING, { ...VACANT_EVENING, date: TOMORROW }], '23:30').timing, 'tomorrow');
});

test('a full roster has no urgent vacancies', () => {
  assert.equal(findVacanciesAt([EVENING, NIGHT], '12:00'), null);
});
