import { expect } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/testLogins.js';

/** Opens `path` in the browser preview and signs in there, after which the app continues to `path`. */
export async function openAppAs(page, email, path) {
  // On a machine with only a loopback interface, Chromium reports that it is offline.
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: true, configurable: true }));
  await page.goto(`/${path}`);
  await page.getByLabel('E-mailadres').fill(email);
  await page.getByLabel('Wachtwoord', { exact: true }).fill(TEST_PASSWORD);
  await clickButton(page, 'Inloggen');
  await expect(page.getByLabel('Wachtwoord', { exact: true })).toBeHidden();
}

export function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}
