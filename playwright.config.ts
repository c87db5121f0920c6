import { defineConfig } from '@playwright/test';

import { APP_URL, USES_DEVELOPMENT_SERVERS } from './e2e/support/addresses';
import { findChromium } from './e2e/support/chromium';

const MINUTE_MS = 60_000;

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  // All tests share one market, and some close its candles or stall it.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 2 * MINUTE_MS,
  expect: { timeout: 20_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'screens', testMatch: '*.screens.ts', timeout: 5 * MINUTE_MS },
  ],
  webServer: USES_DEVELOPMENT_SERVERS
    ? undefined
    : {
        command: 'node dev/run-python.mjs -m dev.serve_e2e',
        url: APP_URL,
        timeout: 15 * MINUTE_MS,
        gracefulShutdown: { signal: 'SIGTERM', timeout: MINUTE_MS },
      },
});
