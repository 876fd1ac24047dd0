import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getInstant, getWallClock, HOUR_MS } from '../../functions/domain/amsterdamTime.js';

process.env.TZ = 'America/Toronto';

test('a phone in Toronto that picks 5 July 08:00 gets 06:00 UTC', () => {
  assert.equal(getInstant('2027-07-05', '08:00'), Date.parse('2027-07-05T06:00Z'));
});

test('getWallClock equals Intl for every hour from 2026 to 2035', () => {
  const formatter = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Amsterdam',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  for (let instant = Date.UTC(2026, 0); instant < Date.UTC(2036, 0); instant += HOUR_MS) {
    const { date, time } = getWallClock(instant);
    assert.equal(`${date} ${time}`, formatter.format(instant));
  }
});

test('getInstant returns an instant that shows the given wall clock', () => {
  const instants = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2036, 0) });
  const property = fc.property(instants.map(getWallClock), ({ date, time }) => {
    assert.deepEqual(getWallClock(getInstant(date, time)), { date, time });
  });
  fc.assert(property, { seed: 2027, numRuns: 2000 });
});

test('a time that is skipped in March is the instant of the clock change', () => {
  assert.equal(getInstant('2027-03-28', '02:30'), Date.parse('2027-03-28T01:00Z'));
});

test('a time that occurs twice in October is its first occurrence', () => {
  assert.equal(getInstant('2027-10-31', '02:30'), Date.parse('2027-10-31T00:30Z'));
});
