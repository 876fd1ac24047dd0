import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLinkPath } from '../../lib/links.js';

for (const [url, expectedPath] of [
  ['dienstkring://shifts/abc', 'shifts/abc'],
  ['dienstkring:///shifts/abc', 'shifts/abc'],
  ['exp://localhost:8081/--/shifts/abc', 'shifts/abc'],
  ['exp://localhost:8081', ''],
  ['dienstkring://expo-development-client/?url=x', ''],
]) {
  test(`${url} has path "${expectedPath}"`, () => {
    assert.equal(getLinkPath(url), expectedPath);
  });
}
