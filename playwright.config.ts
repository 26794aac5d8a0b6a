import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { launchOptions } from './scripts/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.build/e2e-results',
  globalSetup: './e2e/support/set-up.ts',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  // A test that passes only the second time is reported as flaky.
  retries: 1,
  reporter: 'dot',
  use: {
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    // Saving the whole app takes a while, so only the tests that go offline allow it.
    serviceWorkers: 'block',
  },
});
