import assert from 'node:assert/strict';
import { test } from 'node:test';

import { redeemInviteSchema } from '../../functions/domain/schemas/registration.js';

function validateField(field, value) {
  return redeemInviteSchema.validateSyncAt(field, { [field]: value });
}

for (const [field, typedValue, expectedValue] of [
  ['name', '  André   Yılmaz ', 'André Yılmaz'],
  ['email', 'Tim@Example.COM ', 'tim@example.com'],
  ['email', 'tim@example.com\u200b', 'tim@example.com'],
  ['password', ' with spaces ', ' with spaces '],
  ['registerNumber', '090 123 456 01', '09012345601'],
  ['registerNumber', '090.123.456.01', '09012345601'],
  ['registerNumber', '\u202a090–12345601\u202c', '09012345601'],
  ['postcode', '3511-AB', '3511 AB'],
  ['postcode', '3511ab', '3511 AB'],
  ['postcode', ' 3511 AB ', '3511 AB'],
  ['postcode', '3511', '3511'],
  ['houseNumber', '12 bis', '12 bis'],
]) {
  test(`${field} "${typedValue}" is read as "${expectedValue}"`, () => {
    assert.equal(validateField(field, typedValue), expectedValue);
  });
}

for (const [field, typedValue, expectedReason] of [
  ['code', 'K7QM', 'INVITE_CODE_MALFORMED'],
  ['name', '   ', 'VALUE_REQUIRED'],
  ['name', '...', 'VALUE_INVALID'],
  ['email', 'tim@example', 'EMAIL_INVALID'],
  ['email', 'tim..boer@example.com', 'EMAIL_INVALID'],
  ['email', 'tim.@example.com', 'EMAIL_INVALID'],
  ['password', '1234567', 'TEXT_TOO_SHORT'],
  ['role', 'staff', 'VALUE_INVALID'],
  ['role', null, 'GP_ROLE_REQUIRED'],
  ['registerNumber', '1234567890', 'REGISTER_NUMBER_INVALID'],
  ['registerNumber', '123456789012', 'REGISTER_NUMBER_INVALID'],
  ['registerNumber', '1234567890a', 'REGISTER_NUMBER_INVALID'],
  ['postcode', 'Utrecht', 'PRACTICE_POSTCODE_INVALID'],
  ['postcode', '1234 AB', 'PRACTICE_POSTCODE_UNKNOWN'],
  ['houseNumber', 'bis', 'HOUSE_NUMBER_INVALID'],
  ['proof', null, 'PROOF_REQUIRED'],
]) {
  test(`${field} ${JSON.stringify(typedValue)} is refused with ${expectedReason}`, () => {
    assert.throws(
      () => validateField(field, typedValue),
      ({ message }) => (message.reason ?? message) === expectedReason,
    );
  });
}
