import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLineCents, getRoundingCents, getTotalCents } from '../../functions/domain/invoiceTotals.js';

const HALF_HOUR_LINE = { hours: 0.5, rateCents: 14053 };
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

const fractionLists = fc.array(
  fc.record({ count: fc.nat(44_640), divisor: fc.constantFrom(60, 100), rateCents: fc.nat(100_000) }),
  { maxLength: 100, size: 'max' },
);

function buildLines(fractions, sign = 1) {
  return fractions.map(({ count, divisor, rateCents }) => ({ hours: (sign * count) / divisor, rateCents }));
}

test('0.5 hours at 14053 cents, twice, total 14053 cents', () => {
  assert.equal(getTotalCents([HALF_HOUR_LINE, HALF_HOUR_LINE]), 14053);
});

test('a line of 0.5 hours at 14053 cents is printed as 7027 cents', () => {
  assert.equal(getLineCents(HALF_HOUR_LINE), 7027);
});

test('two lines that both round up need a rounding line of -1 cent', () => {
  assert.equal(getRoundingCents([HALF_HOUR_LINE, HALF_HOUR_LINE]), -1);
});

test('50 minutes at 8500 cents total 7083 cents', () => {
  assert.equal(getTotalCents([{ hours: 50 / 60, rateCents: 8500 }]), 7083);
});

test('4.35 hours at 10750 cents total 46763 cents', () => {
  assert.equal(getTotalCents([{ hours: 4.35, rateCents: 10750 }]), 46763);
});

test('the total equals the sum in BigInt fractions, up to the largest invoice', () => {
  const property = fc.property(fractionLists, (fractions) => {
    const numerator = fractions.reduce(
      (sum, { count, divisor, rateCents }) => sum + BigInt(count) * BigInt(300 / divisor) * BigInt(rateCents),
      0n,
    );
    assert.equal(getTotalCents(buildLines(fractions)), Number((numerator + 150n) / 300n));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('negated lines cancel the total exactly', () => {
  const property = fc.property(fractionLists, (fractions) => {
    assert.equal(getTotalCents(buildLines(fractions)) + getTotalCents(buildLines(fractions, -1)), 0);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a negative half cent rounds away from zero', () => {
  assert.equal(getTotalCents([{ hours: -0.5, rateCents: 14053 }]), -7027);
});
