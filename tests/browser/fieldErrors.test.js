import { expect, test } from '@playwright/test';

import { clickButton, openAppAs } from '../support/browser.js';
import { createUser } from '../support/factories.js';

test.use({ viewport: { width: 320, height: 568 } });

test('submitting a form scrolls an error below the fold into view', async ({ page }) => {
  await openAppAs(page, (await createUser()).email, 'availability');

  await clickButton(page, 'Opslaan');

  await expect(page.getByText('Kies minstens één dag.')).toBeInViewport();
});
