import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatHours, parseHours } from '../../functions/domain/hours.js';
import { formatCents, formatCentsInput, parseCents } from '../../functions/domain/money.js';
import { createHoursSchema, rateCentsSchema } from '../../functions/domain/schemas/amounts.js';
import {
  addressPostcodeSchema,
  billingSchema,
  ibanSchema,
  kvkNumberSchema,
} from '../../functions/domain/schemas/billing.js';
import { makeOptional } from '../../functions/domain/schemas/fields.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const languages = fc.constantFrom('nl', 'en');

function defineInputTests(name, schema, { valuesByText, reasonsByText }) {
  for (const [text, expectedValue] of Object.entries(valuesByText)) {
    test(`${name} "${text}" is read as ${expectedValue}`, () => {
      assert.equal(schema.validateSync(text), expectedValue);
    });
  }
  for (const [text, expectedReason] of Object.entries(reasonsByText)) {
    test(`${name} "${text}" is refused with ${expectedReason}`, async () => {
      const { message } = await schema.validate(text).catch((error) => error);
      assert.equal(message?.reason ?? message, expectedReason);
    });
  }
}

defineInputTests('rate', rateCentsSchema, {
  valuesByText: {
    '107,46': 10746,
    107.46: 10746,
    '€ 107,46': 10746,
    '85,-': 8500,
    '85,5': 8550,
    ' 85 ': 8500,
    'EUR 85': 8500,
    '85 euro': 8500,
    '85,—': 8500,
    '\u200e85': 8500,
  },
  reasonsByText: {
    '': 'VALUE_REQUIRED',
    1.035: 'AMOUNT_AMBIGUOUS',
    '107,465': 'AMOUNT_AMBIGUOUS',
    '107,4655': 'TOO_MANY_DECIMALS',
    '-85': 'AMOUNT_NEGATIVE',
    '85 50': 'AMOUNT_INVALID',
    '85€50': 'AMOUNT_INVALID',
    '1e2': 'AMOUNT_INVALID',
    10746: 'RATE_TOO_HIGH',
  },
});

defineInputTests('hours', createHoursSchema(24), {
  valuesByText: { '7,5': 7.5, 7.5: 7.5, '7:30': 7.5, '4,35': 4.35, '0:50': 50 / 60, '7,5 uur': 7.5 },
  reasonsByText: {
    '7.30': 'HOURS_AMBIGUOUS',
    '7.20': 'HOURS_AMBIGUOUS',
    '7,45': 'HOURS_AMBIGUOUS',
    '7:60': 'MINUTES_INVALID',
    '7:5': 'MINUTES_INVALID',
    '7,333': 'TOO_MANY_DECIMALS',
    '-1': 'HOURS_INVALID',
    zeven: 'HOURS_INVALID',
    25: 'NUMBER_TOO_LARGE',
  },
});

defineInputTests('IBAN', ibanSchema, {
  valuesByText: {
    'nl91 abna 0417 1643 00': 'NL91ABNA0417164300',
    'IBAN: NL91ABNA0417164300\u200b': 'NL91ABNA0417164300',
    'BE68 5390 0754 7034': 'BE68539007547034',
  },
  reasonsByText: { NL91ABNA0417164030: 'IBAN_INVALID', NL91ABNA041716430: 'IBAN_INVALID', 417164300: 'IBAN_INVALID' },
});

defineInputTests('KvK number', kvkNumberSchema, {
  valuesByText: { '0123 4567': '01234567', '01.23.45.67': '01234567' },
  reasonsByText: { 1234567: 'KVK_NUMBER_INVALID', '1234567A': 'KVK_NUMBER_INVALID' },
});

defineInputTests('postcode', addressPostcodeSchema, {
  valuesByText: { '3511ab': '3511 AB', ' 3511 AB ': '3511 AB' },
  reasonsByText: { 3511: 'ADDRESS_POSTCODE_INVALID' },
});

test('a blank optional rate is null', () => {
  assert.equal(makeOptional(rateCentsSchema).validateSync(' '), null);
});

test('blank and missing billing fields are null', () => {
  const billing = billingSchema.validateSync({ iban: '', kvkNumber: null });
  assert.deepEqual(Object.values(billing), Array(6).fill(null));
});

for (const [cents, language, expectedText] of [
  [103500, 'nl', '€ 1.035,00'],
  [123456789, 'en', '€ 1,234,567.89'],
  [-1, 'nl', '− € 0,01'],
]) {
  test(`${cents} cents are printed as "${expectedText}" in ${language}`, () => {
    assert.equal(formatCents(cents, language).replaceAll('\u00a0', ' '), expectedText);
  });
}

test('50 minutes are printed as 0:50', () => {
  assert.equal(formatHours(50 / 60, 'nl'), '0:50');
});

for (const formatAmount of [formatCents, formatCentsInput]) {
  test(`parseCents reads back what ${formatAmount.name} prints`, () => {
    const property = fc.property(fc.nat(1e9), languages, (cents, language) => {
      assert.equal(parseCents(formatAmount(cents, language)), cents);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
}

test('parseHours reads back what formatHours prints', () => {
  const property = fc.property(fc.nat(50_000), fc.constantFrom(60, 100), languages, (count, divisor, language) => {
    assert.equal(parseHours(formatHours(count / divisor, language)), count / divisor);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
