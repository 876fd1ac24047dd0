import { mkdir, writeFile } from 'node:fs/promises';

import { interceptNetwork } from './network.js';
import { listPageViolations } from './pageAudit.js';

const OUTPUT_DIRECTORY = 'screenshots';
const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const DEFAULT_VARIANT = { colorScheme: 'light', width: 390, height: 844, locale: 'nl-NL' };
const VARIANTS = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  narrow: { ...DEFAULT_VARIANT, width: 320, height: 693 },
  english: { ...DEFAULT_VARIANT, locale: 'en-GB' },
};
const VARIANT_NAMES = process.env.SCENE_VARIANTS?.split(',') ?? Object.keys(VARIANTS);
// Chromium and Firestore log each failed request, which scenes provoke on purpose.
const TRANSPORT_ERROR_PATTERN = /Failed to load resource|@firebase\/firestore/;

/** Runs in the page, and resolves once the DOM has not changed for `frameCount` frames. */
async function waitUntilDomIsStable(frameCount) {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => (stableFrameCount = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  while (stableFrameCount++ < frameCount) {
    await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

/** Returns a phone-sized page that one scene after another restarts the app in. */
export async function createPreview(browser) {
  const page = await browser.newPage({ viewport: null, deviceScaleFactor: undefined });
  const devTools = await page.context().newCDPSession(page);
  const network = await interceptNetwork(page);
  const errors = new Set();

  page.on('pageerror', (error) => errors.add(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !TRANSPORT_ERROR_PATTERN.test(message.text())) {
      errors.add(message.text());
    }
  });

  async function applyVariant({ colorScheme, width, height, locale }) {
    await Promise.all([
      page.emulateMedia({ colorScheme }),
      devTools.send('Emulation.setDeviceMetricsOverride', { width, height, deviceScaleFactor: 2, mobile: false }),
      page.evaluate((languageTag) => {
        Object.defineProperty(navigator, 'languages', { value: [languageTag], configurable: true });
        window.dispatchEvent(new Event('languagechange'));
      }, locale),
    ]);
    await page.evaluate(waitUntilDomIsStable, 3);
  }

  function waitUntilStable() {
    return page.evaluate(waitUntilDomIsStable, 8);
  }

  async function loadPage() {
    await page.goto('/');
    await page.waitForFunction(() => 'startApp' in window);
    await applyVariant(DEFAULT_VARIANT);
  }

  /** Starts the app at `path` with an empty cache, as `userId` or signed out. */
  async function openApp({ userId, path, ...networkOptions }) {
    await network.setOnline(true);
    await network.setFailsWrites(true);
    await page.evaluate(() => window.stopApp());
    await network.reset(networkOptions);
    await page.evaluate((target) => window.startApp(target), { userId, path });
  }

  /** Writes `screenshots/<name>.<variant>.png` for every variant, and checks the controls and texts of each. */
  async function captureVariants(name) {
    await waitUntilStable();
    for (const variantName of VARIANT_NAMES) {
      await applyVariant(VARIANTS[variantName]);
      const { data } = await devTools.send('Page.captureScreenshot', { optimizeForSpeed: true });
      await writeFile(`${OUTPUT_DIRECTORY}/${name}.${variantName}.png`, data, 'base64');
      const violations = await listPageViolations(page);
      violations.forEach((violation) => errors.add(`${name}: ${violation}`));
    }
    await applyVariant(DEFAULT_VARIANT);
  }

  /** Returns the console errors, exceptions and accessibility violations since the previous call. */
  function takeErrors() {
    const messages = [...errors];
    errors.clear();
    return messages;
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await loadPage();
  return { page, network, loadPage, openApp, waitUntilStable, captureVariants, takeErrors };
}
