import { TEST_INVITE_CODE, TEST_PASSWORD } from '../../dev/testLogins.js';
import { clickButton, clickControl } from '../support/browser.js';
import { defineScene } from '../support/scenes.js';

const REGISTER_PATH = `register/${TEST_INVITE_CODE}`;

async function fillInFirstSteps(page) {
  await page.getByLabel('Voor- en achternaam').fill('Fleur van Dijk');
  await page.getByLabel('E-mailadres').fill('fleur@example.com');
  await page.getByLabel('Wachtwoord', { exact: true }).fill(TEST_PASSWORD);
  await clickButton(page, 'Doorgaan');
  await clickControl(page, 'radio', 'Waarnemer');
  await page.getByLabel('Postcode').fill('3511 AB');
  await page.getByLabel('Huisnummer').fill('12');
}

defineScene('InviteLanding', { path: `invite/${TEST_INVITE_CODE}`, expectedText: 'nodigt je uit' });
defineScene('InviteLanding-empty', { path: '', expectedText: 'Uitnodigingscode' });
defineScene('InviteLanding-invalid', { path: 'invite/T4MB8RKS', expectedText: 'niet meer geldig' });
defineScene('Register', { path: REGISTER_PATH, expectedText: 'Wie ben je?' });
defineScene('Register-practice', { path: REGISTER_PATH, prepare: fillInFirstSteps, expectedText: 'Utrecht' });
defineScene('Register-proof', {
  path: REGISTER_PATH,
  prepare: async (page) => {
    await fillInFirstSteps(page);
    await clickButton(page, 'Doorgaan');
    await page.getByLabel('BIG-nummer').fill('000 000 000');
    await page.getByLabel('BIG-nummer').blur();
  },
  expectedText: 'Een BIG-nummer heeft 11 cijfers.',
});
defineScene('SignIn', { path: 'sign-in', expectedText: 'Welkom terug.' });
defineScene('ResetPassword', { path: 'reset-password', expectedText: 'Link versturen' });
