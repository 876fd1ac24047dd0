import { test as baseTest, expect } from '@playwright/test';

import { MINUTE_MS } from '../../functions/domain/amsterdamTime.js';
import { ROUTE_NAMES } from './screenshots/coverage.js';
import { createPreview } from './screenshots/preview.js';
import { captureOfflineState, captureReadStates, captureWriteStates, getSkeleton } from './screenshots/states.js';

/** These routes show nothing that has to load beyond the user's own account and memberships. */
const STATIC_ROUTE_NAMES = [
  'About',
  'AccountDeletion',
  'AwaitingVerification',
  'Billing',
  'CreateOrganisation',
  'Help',
  'NewInvoice',
  'NotificationSettings',
  'Privacy',
  'Profile',
  'ResetPassword',
  'Resubmit',
  'SignIn',
  'Suspended',
];

let sharedPreview = null;

/** A changed clock and a granted push permission outlive a restart of the app. */
async function hasLastingState(page) {
  const [pageTime, isPushRegistered] = await page.evaluate(() => [Date.now(), 'pushRegistration' in localStorage]);
  return isPushRegistered || Math.abs(pageTime - Date.now()) > MINUTE_MS;
}

/** A test with a `preview`, which fails on any error that the preview has collected. */
export const test = baseTest.extend({
  preview: async ({ browser }, runTest) => {
    sharedPreview ??= await createPreview(browser);
    const { page, takeErrors } = sharedPreview;
    await runTest(sharedPreview);
    if (await hasLastingState(page)) {
      sharedPreview = null;
      await page.close();
    }
    expect(takeErrors()).toEqual([]);
  },
});

/**
 * Registers a test that opens `path` as the seeded `userId` (signed out without one), runs `prepare(page)`, waits
 * for `expectedText` and captures the result. Writes stay pending, so that every scene finds the same seed.
 *
 * A scene that is named exactly as a route or sheet is also captured in the states of `screenshots/states.js`,
 * unless `SCENE_STATES=0`.
 */
export function defineScene(name, { userId, path, prepare, expectedText }) {
  const isRoute = ROUTE_NAMES.includes(name);
  const hasStates = (isRoute || name.endsWith('Sheet')) && process.env.SCENE_STATES !== '0';
  // These sheets list the server's reasons for a request of which it skips every item.
  const forwardsCallables = /^Skipped\w+Sheet$/.test(name);

  test(name, async ({ preview }) => {
    const { page } = preview;
    await preview.openApp({ userId, path, forwardsCallables });
    await prepare?.(page);
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await expect(getSkeleton(page)).toHaveCount(0);
    await preview.captureVariants(name);

    if (hasStates && !forwardsCallables) {
      await captureOfflineState(preview, name);
      await captureWriteStates(preview, name);
    }
    if (hasStates && isRoute && !STATIC_ROUTE_NAMES.includes(name)) {
      await captureReadStates(preview, name, { userId, path });
    }
  });
}
