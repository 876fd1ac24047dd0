import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  formatInviteCode,
  getInviteLink,
  getInviteStatus,
  INVITE_CODE_ALPHABET,
  parseInviteCode,
} from '../../functions/domain/invites.js';

for (const text of [
  'k7qm 4xrd',
  'K7QM-4XRD',
  ' K7QM4XRD\n',
  getInviteLink('K7QM4XRD'),
  `Marieke nodigt je uit.\n2. Open ${getInviteLink('K7QM4XRD')} of typ de code`,
]) {
  test(`parseInviteCode reads ${JSON.stringify(text)}`, () => {
    assert.equal(parseInviteCode(text), 'K7QM4XRD');
  });
}

for (const [code, expectedText] of [
  ['', ''],
  ['K7QM', 'K7QM'],
  ['K7QM4', 'K7QM-4'],
  ['K7QM4XRD', 'K7QM-4XRD'],
]) {
  test(`formatInviteCode shows "${code}" as "${expectedText}"`, () => {
    assert.equal(formatInviteCode(code), expectedText);
  });
}

test('the code alphabet has no ambiguous characters', () => {
  assert.doesNotMatch(INVITE_CODE_ALPHABET, /[0O1IL]/);
});

for (const [invite, expectedStatus] of [
  [{ status: 'open', expiresAt: 1001 }, 'open'],
  [{ status: 'open', expiresAt: 1000 }, 'expired'],
  [{ status: 'used', expiresAt: 500 }, 'used'],
  [{ status: 'expired', expiresAt: 2000, revokedAt: 500 }, 'revoked'],
]) {
  test(`at instant 1000, ${JSON.stringify(invite)} is ${expectedStatus}`, () => {
    assert.equal(getInviteStatus(invite, 1000), expectedStatus);
  });
}
