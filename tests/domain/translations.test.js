import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NOTIFICATION_KINDS } from '../../functions/domain/notifications/kinds.js';
import { ENGLISH_BUNDLES as ENGLISH_SERVER_BUNDLES } from '../../functions/locales/en/index.js';
import { DUTCH_BUNDLES as DUTCH_SERVER_BUNDLES } from '../../functions/locales/nl/index.js';
import { ENGLISH_BUNDLES } from '../../lib/i18n/en/index.js';
import { DUTCH_BUNDLES } from '../../lib/i18n/nl/index.js';
import { findSourceMatches } from '../support/sources.js';

function listKeys(bundle, prefix = '') {
  return Object.entries(bundle).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function listBundleKeys(bundles) {
  return bundles.flatMap((bundle) => listKeys(bundle)).sort();
}

function listMissingKeys(keys, bundles) {
  const definedKeys = new Set(listBundleKeys(bundles).map((key) => key.replace(/_(one|other)$/, '')));
  return keys.filter((key) => !definedKeys.has(key));
}

for (const [side, dutchBundles, englishBundles] of [
  ['app', DUTCH_BUNDLES, ENGLISH_BUNDLES],
  ['server', DUTCH_SERVER_BUNDLES, ENGLISH_SERVER_BUNDLES],
]) {
  test(`the ${side} has the same keys in Dutch and English`, () => {
    assert.deepEqual(listBundleKeys(englishBundles), listBundleKeys(dutchBundles));
  });

  test(`no ${side} key is defined in two bundles`, () => {
    const duplicateKeys = listBundleKeys(dutchBundles).filter((key, index, keys) => keys[index - 1] === key);
    assert.deepEqual(duplicateKeys, []);
  });
}

test('every literal key in the app has a translation', () => {
  const keys = findSourceMatches(['app', 'components', 'hooks', 'lib'], /\bt\(\s*'([\w.]+)'/g);
  assert.deepEqual(listMissingKeys(keys, DUTCH_BUNDLES), []);
});

test('every error reason has a translation', () => {
  const reasons = findSourceMatches(
    ['app', 'components', 'hooks', 'lib', 'functions/domain', 'functions/src'],
    /'([A-Z]+(?:_[A-Z]+)+)'/g,
  );
  assert.deepEqual(
    listMissingKeys(
      reasons.map((reason) => `errors.${reason}`),
      DUTCH_BUNDLES,
    ),
    [],
  );
});

test('every notification kind has a title and a body', () => {
  const keys = Object.keys(NOTIFICATION_KINDS).flatMap((kind) => [
    `notifications.${kind}.title`,
    `notifications.${kind}.body`,
  ]);
  assert.deepEqual(listMissingKeys(keys, DUTCH_SERVER_BUNDLES), []);
});
