import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { PROJECT_ID } from './dev/emulatorConfig.js';
import { findChromium } from './dev/scripts/prerequisites.js';

process.env.TEST_PROJECT_ID = PROJECT_ID;

const PORT = 8181;
const BASE_URL = `http://localhost:${PORT}`;

export default defineConfig({
  outputDir: 'test-results/browser',
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 25_000 },
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  projects: [
    { name: 'journeys', testDir: 'tests/browser', workers: 2 },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  use: {
    baseURL: BASE_URL,
    actionTimeout: 25_000,
    locale: 'nl-NL',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      // Nothing but loopback resolves. After a transport error, Firestore would request an image from Google.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost', '--disable-gpu', '--disable-quic'],
    },
  },
  webServer: {
    command: `expo start dev --port ${PORT} --localhost --no-dev`,
    url: BASE_URL,
    reuseExistingServer: true,
    timeout: 120_000,
    env: {
      EXPO_PUBLIC_EMULATOR_PROFILE: 'test',
      EXPO_PUBLIC_HIDE_TEST_LOGINS: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
