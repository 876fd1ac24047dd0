// Checks the output of `npm run export`.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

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
