import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countDecodedBytes, sanitiseFileName } from '../../functions/domain/files.js';

test('countDecodedBytes equals the length of the encoded bytes', () => {
  const hasLength = (bytes) => countDecodedBytes(Buffer.from(bytes).toString('base64')) === bytes.length;
  fc.assert(fc.property(fc.uint8Array(), hasLength), { seed: 1 });
});

for (const [fileName, expectedName] of [
  ['Diploma André Yılmaz (2019).pdf', 'Diploma André Yılmaz (2019).pdf'],
  ['../../Library/VOG.pdf', 'Library VOG.pdf'],
  ['Polis 2026/2027 [100%] #3?.jpg', 'Polis 2026 2027 100 3.jpg'],
  ['VOG\u202egpj.pdf', 'VOG gpj.pdf'],
  ['...pdf', 'Dienstkring.pdf'],
]) {
  test(`sanitiseFileName gives ${expectedName}`, () => {
    assert.equal(sanitiseFileName(fileName), expectedName);
  });
}

test('sanitiseFileName shortens a long name without splitting a character', () => {
  assert.equal(sanitiseFileName(`a${'🩺'.repeat(99)}.pdf`), `a${'🩺'.repeat(59)}.pdf`);
});
