import { expect, test } from '@playwright/test';

import { clickButton, openAppAs } from '../support/browser.js';
import { createPoster, createUser } from '../support/factories.js';

test('a holder posts five dates, a locum responds to one, and the holder matches it', async ({ page, browser }) => {
  const poster = await createPoster();
  const locum = await createUser({ homeLat: poster.homeLat + 0.05, homeLon: poster.homeLon });
  const locumPage = await browser.newPage();

  await openAppAs(page, poster.email, 'my-shifts');
  await clickButton(page, 'Nieuwe dienst');
  await clickButton(page, 'Volgende maand');
  for (const day of [10, 11, 12, 13, 14]) {
    await clickButton(page, new RegExp(`dag ${day} `));
  }
  await clickButton(page, '5 diensten plaatsen');
  await expect(page.getByLabel('Open: 5')).toBeVisible();

  await openAppAs(locumPage, locum.email, 'search');
  await clickButton(locumPage, /Praktijk De Linde.*6 km/);
  await clickButton(locumPage, 'Reageren');
  await clickButton(locumPage, 'Reactie versturen');

  await clickButton(page, /1 reactie/);
  await clickButton(page, 'Toewijzen aan Sanne Bakker');
  await clickButton(page, 'Toewijzen');

  await expect(locumPage.getByText('Deze dienst is aan jou toegewezen.')).toBeVisible();
});
