import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getAgendaFit } from '../../functions/domain/agendaFit.js';

const DAY = { type: 'practice_day', date: '2027-07-06', start: '08:00', end: '17:00' };
const BUSY = { ...DAY, source: 'busy', end: '00:00' };

for (const [description, bookings, expectedKind] of [
  ['an empty agenda', [], 'free'],
  ['an adjacent evening', [{ ...DAY, start: '17:00', end: '23:00' }], 'sameDay'],
  [
    'a night that ends at the start',
    [{ type: 'night', date: '2027-07-05', start: '23:00', end: '08:00' }],
    'shortRest',
  ],
  ['a busy date', [BUSY], 'busy'],
  ['work on a busy date', [BUSY, { ...DAY, start: '16:59', end: '23:00' }], 'conflict'],
]) {
  test(`${description} gives the fit ${expectedKind}`, () => {
    assert.equal(getAgendaFit(bookings, DAY).kind, expectedKind);
  });
}
