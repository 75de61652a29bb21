import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './support/chromium';

// The server, the browser and the test companies each get a zone of their own.
process.env.TZ = 'Pacific/Auckland';
// Throw-away databases need not survive a PostgreSQL crash, so commits do not wait for the disk.
process.env.PGOPTIONS ??= '-c synchronous_commit=off';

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
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
  },
});
