import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatPhoneNumber } from '../../functions/domain/phoneNumbers.js';
import { phoneSchema } from '../../functions/domain/schemas/profile.js';

for (const [phone, expectedPhone] of [
  ['0612345678', '+31612345678'],
  [' 06-1234 5678 ', '+31612345678'],
  ['+31 (0)6 12 34 56 78', '+31612345678'],
  ['+31 06 12345678', '+31612345678'],
  ['0031 6.12345678', '+31612345678'],
  ['\u202a+31 6\u201112345678\u202c', '+31612345678'],
  ['\u2066+31 6 12345678\u2069', '+31612345678'],
  ['(030) 123 45 67', '+31301234567'],
  ['+32 (0)470 12 34 56', '+32470123456'],
  [' ', null],
]) {
  test(`phone=${JSON.stringify(phone)} is read as ${expectedPhone}`, () => {
    assert.equal(phoneSchema.validateSync({ phone }).phone, expectedPhone);
  });
}

for (const phone of ['06 1234567', '06 123456789', '612345678', 'bel de praktijk', '+3212']) {
  test(`phone=${phone} is refused`, () => {
    assert.throws(() => phoneSchema.validateSync({ phone }), { message: 'PHONE_INVALID' });
  });
}

test('formatPhoneNumber groups a Dutch mobile number', () => {
  assert.equal(formatPhoneNumber('+31612345678'), '06 12 34 56 78');
});

test('formatPhoneNumber keeps a foreign country code', () => {
  assert.equal(formatPhoneNumber('+32470123456'), '+32470123456');
});
