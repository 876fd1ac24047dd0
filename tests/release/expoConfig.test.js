import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import sharp from 'sharp';

import appConfig from '../../app.config.js';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { ios, android } = config._internal.modResults;
// expo-dev-client adds this key, and a build phase of its own removes it from release builds.
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';
const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY)
  .sort();

function listAndroidPermissions({ isRemoved }) {
  return android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isRemoved)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

test('both platforms use the application id nl.dienstkring.app', () => {
  assert.deepEqual([config.ios.bundleIdentifier, config.android.package], ['nl.dienstkring.app', 'nl.dienstkring.app']);
});

test('iOS opens dienstkring:// links', () => {
  assert.ok(ios.infoPlist.CFBundleURLTypes.some((urlType) => urlType.CFBundleURLSchemes.includes('dienstkring')));
});

test('iOS asks only for the calendar, the camera and photos', () => {
  assert.deepEqual(usageKeys, [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

for (const language of ['nl', 'en']) {
  test(`every iOS permission has a text in ${language}`, () => {
    assert.deepEqual(Object.keys(config.locales[language].ios).sort(), usageKeys);
  });
}

test("the app's Android manifest adds only permissions that the app uses", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: false }), [
    'INTERNET',
    'READ_CALENDAR',
    'VIBRATE',
    'WRITE_CALENDAR',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("the app's Android manifest removes the unused permissions of libraries", () => {
  assert.deepEqual(listAndroidPermissions({ isRemoved: true }), [
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

test('Android keeps the cached data out of backups', () => {
  assert.equal(android.manifest.manifest.application[0].$['android:allowBackup'], 'false');
});

for (const imagePath of JSON.stringify(appConfig).match(/\.\/assets\/[^"]+/g)) {
  test(`${imagePath} exists`, () => {
    assert.ok(existsSync(imagePath));
  });
}

test('the icon is 1024 pixels square and opaque, as the App Store requires', async () => {
  const { width, height, hasAlpha } = await sharp(config.icon).metadata();

  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
});
