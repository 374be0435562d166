import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/chromium';
import { JOURNEY_PORT } from './test/journeys/support/ports';

export default defineConfig({
  testDir: 'test/journeys',
  outputDir: `test-results/${JOURNEY_PORT}`,
  globalSetup: './test/journeys/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${JOURNEY_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
