// Checks the output of `npm run export`.
import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { test } from 'node:test';

const MAX_ANDROID_EXPORT_BYTES = 8_000_000;

function readExportedJson(filePath) {
  return JSON.parse(readFileSync(`dist/${filePath}`, 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json');

for (const platform of ['ios', 'android']) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);

  test(`the ${platform} bundle holds the app`, () => {
    assert.ok(sources.includes('/app/App.js'));
  });

  test(`the ${platform} bundle holds no dev, test or server file`, () => {
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|tests|bench|functions\/src)\//.test(source)),
      [],
    );
  });
}

test('the android bytecode and assets total at most 8.0 MB', () => {
  const { bundle, assets } = fileMetadata.android;
  const filePaths = [bundle, ...assets.map((asset) => asset.path)];
  const byteCount = filePaths.reduce((total, filePath) => total + statSync(`dist/${filePath}`).size, 0);
  assert.ok(
    byteCount <= MAX_ANDROID_EXPORT_BYTES,
    `byteCount=${byteCount}, expected at most ${MAX_ANDROID_EXPORT_BYTES}`,
  );
});
