import { expect, test } from '@playwright/test';

import { getTestEmail } from '../../dev/testLogins.js';
import { openAppAs } from './browser.js';

const VARIANTS = {
  light: { colorScheme: 'light', width: 390, height: 844, locale: 'nl-NL' },
  dark: { colorScheme: 'dark', width: 390, height: 844, locale: 'nl-NL' },
  narrow: { colorScheme: 'light', width: 320, height: 693, locale: 'nl-NL' },
  english: { colorScheme: 'light', width: 390, height: 844, locale: 'en-GB' },
};

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };

async function applySafeAreaInsets(page) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

async function applyVariant(page, { colorScheme, width, height, locale }) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate((languageTag) => {
    Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, locale);
}

/** Takes screenshots until two in a row are equal, so that the file shows no transition. */
async function captureStableScreenshot(page, path) {
  let previousImage = Buffer.alloc(0);
  await expect(async () => {
    const image = await page.screenshot({ path, animations: 'disabled' });
    const isStable = image.equals(previousImage);
    previousImage = image;
    expect(isStable).toBe(true);
  }).toPass({ intervals: [50] });
}

/**
 * Registers a test that writes `screenshots/<name>.<variant>.png` for every variant. It opens `path` as the
 * seeded `userId` (signed out without one), runs `prepare(page)`, and waits for `expectedText`. Scenes share
 * the seed, so `prepare` must not save anything.
 */
export function defineScene(name, { userId, path, prepare, expectedText }) {
  test(name, async ({ page }) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !/Failed to load resource|@firebase\/firestore/.test(message.text())) {
        errors.push(message.text());
      }
    });

    await applySafeAreaInsets(page);
    await (userId ? openAppAs(page, getTestEmail(userId), path) : page.goto(`/${path}`));
    await prepare?.(page);
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Bezig met laden' })).toHaveCount(0);
    for (const [variantName, variant] of Object.entries(VARIANTS)) {
      await applyVariant(page, variant);
      await captureStableScreenshot(page, `screenshots/${name}.${variantName}.png`);
    }

    expect(errors).toEqual([]);
  });
}
