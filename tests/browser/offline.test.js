import { expect, test } from '@playwright/test';

import { EMULATORS_BY_PROFILE } from '../../dev/emulatorConfig.js';
import { clickButton, openAppAs } from '../support/browser.js';
import { createPoster, createShift } from '../support/factories.js';

const { auth, firestore, functions } = EMULATORS_BY_PROFILE.test;

const ROUTE_HANDLERS_BY_FAULT = {
  'refuses every connection': (route) => route.abort('connectionrefused'),
  'never answers': () => undefined,
};

function isBackendUrl(url) {
  return [auth, firestore, functions].some((emulator) => emulator.port === Number(url.port));
}

// The browser still reports a network, so the app has to find out from its own requests.
for (const [fault, handleRoute] of Object.entries(ROUTE_HANDLERS_BY_FAULT)) {
  test(`acceptance check 11: My shifts opens read-only from cache when the backend ${fault}`, async ({ page }) => {
    const poster = await createPoster();
    await createShift(poster, { placeName: 'Bunnik' });
    await openAppAs(page, poster.email, 'my-shifts');
    await page.waitForFunction(() => globalThis.localStorage.getItem('queryCache')?.includes('["postedShifts"]'));

    await page.route(isBackendUrl, handleRoute);
    await page.reload();

    await expect(page.getByText('Bunnik')).toBeVisible();
    await expect(page.getByText(/^Je bent offline. Je ziet de stand van/)).toBeVisible();
    await clickButton(page, 'Nieuwe dienst');
    await expect(page.getByText('Je bent offline. Dit kan weer zodra je verbinding hebt.')).toBeVisible();
  });
}
