import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getExpiryStatus, sortDocuments } from '../../functions/domain/documents.js';

const TODAY = '2027-03-01';

for (const [expiresOn, expectedStatus] of [
  [null, 'permanent'],
  ['2027-04-01', 'valid'],
  ['2027-03-31', 'expiring'],
  ['2027-03-01', 'expiring'],
  ['2027-02-28', 'expired'],
]) {
  test(`a document with expiresOn=${expiresOn} is ${expectedStatus} on ${TODAY}`, () => {
    assert.equal(getExpiryStatus({ expiresOn }, TODAY), expectedStatus);
  });
}

test('sortDocuments orders by urgency and then by kind', () => {
  const expectedOrder = [
    { kind: 'other', title: 'Reanimatie', expiresOn: '2027-01-01' },
    { kind: 'insurance', title: 'Polis', expiresOn: '2027-03-10' },
    { kind: 'register_proof', title: 'Uittreksel', expiresOn: '2030-09-01' },
    { kind: 'diploma', title: 'Artsdiploma', expiresOn: null },
  ];

  assert.deepEqual(sortDocuments([...expectedOrder].reverse(), TODAY), expectedOrder);
});
