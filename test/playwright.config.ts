import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

export default defineConfig({
  testDir: 'browser',
  outputDir: 'results',
  reporter: 'list',
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Far from the test companies' Paris, so that a use of the device's zone shows.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
