import { expect } from '@playwright/test';

import { TEST_INVITE_CODE } from '../../dev/testLogins.js';
import { clickButton } from '../support/browser.js';
import { defineScene, test } from '../support/scenes.js';
import { captureReadStates } from '../support/screenshots/states.js';

defineScene('PickerSheet', {
  userId: 'marieke',
  path: 'new-shift',
  prepare: (page) => clickButton(page, /^Begin,/),
  expectedText: 'Klaar',
});
defineScene('DiscardSheet', {
  userId: 'sanne',
  path: 'billing',
  prepare: async (page) => {
    await page.getByLabel('KvK-nummer').fill('1234');
    await clickButton(page, 'Terug');
  },
  expectedText: /weggooien\?/i,
});
defineScene('MenuSheet', {
  userId: 'marieke',
  path: 'shifts/single-0/responses',
  prepare: (page) => clickButton(page, 'Meer acties'),
  expectedText: /annuleren/i,
});

test('AccountLoading', async ({ preview }) => {
  // Only a page load while signed out empties Firestore's own cache of the account.
  await preview.openApp({ path: '' });
  await preview.loadPage();

  await captureReadStates(preview, 'Account', { userId: 'sanne', path: '', faultsSession: true });
});

test('Crash', async ({ preview }) => {
  await preview.network.alterNextResult('validateInviteCode', /"inviterName":"[^"]*"/, '"inviterName":{}');
  await preview.openApp({ path: `invite/${TEST_INVITE_CODE}` });

  await expect(preview.page.getByRole('button', { name: 'Opnieuw beginnen' })).toBeVisible();
  expect(preview.takeErrors()).toEqual([expect.stringContaining('Error')]);
  await preview.captureVariants('Crash');
});
