import { expect } from '@playwright/test';

import { test } from '../support/scenes.js';
import { listMissingScenes, listSceneNames } from '../support/screenshots/coverage.js';
import { listPageViolations } from '../support/screenshots/pageAudit.js';

test('every route and sheet has a scene', () => {
  expect(listMissingScenes(listSceneNames())).toEqual([]);
});

for (const name of ['Search', 'Console', 'FilterSheet']) {
  test(`a missing scene for ${name} is reported`, () => {
    expect(listMissingScenes([`${name}-empty`])).toContain(name);
  });
}

test('a console error fails its scene', async ({ preview }) => {
  await preview.page.evaluate(() => console.error('Logged on purpose'));

  // From here on only the fixture's own check can fail, and the run fails unless it does.
  test.fail();
});

test('a missing translation is a console error', async ({ preview }) => {
  await preview.network.alterNextResult('listMembers', '"locum"', '"midwife"');

  await preview.openApp({ userId: 'pieter', path: 'organisation?section=members' });

  await expect.poll(preview.takeErrors).toContainEqual(expect.stringContaining('No translation for key=roles.midwife'));
});

test('a target that is laid out too small is reported', async ({ page }) => {
  await page.setContent('<div role="button" style="width: 44px; height: 30px">Save</div>');

  expect(await listPageViolations(page)).toEqual(['Control "Save" has size=44x30']);
});

test('a text with too little contrast is reported', async ({ page }) => {
  await page.setContent('<div dir="auto" style="color: #777777">Save</div>');

  expect(await listPageViolations(page)).toEqual(['Text "Save" has contrast=4.48']);
});
