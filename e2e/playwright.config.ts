import { getLaunchOptions } from '@ankpath/dev/testing/chromium';
import { defineConfig } from '@playwright/test';

export default defineConfig({
  testDir: 'browser',
  testMatch: '*.spec.ts',
  globalSetup: ['./browser/support/buildApp.ts', '../dev/testing/globalSetup.ts'],
  workers: 2,
  fullyParallel: true,
  timeout: 360_000,
  expect: { timeout: 45_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 360, height: 780 },
    actionTimeout: 60_000,
    locale: 'en-IN',
    // Far from Asia/Kolkata, so that a date shown in the device's zone fails its test.
    timezoneId: 'America/Los_Angeles',
    // Tests that reload while offline allow it.
    serviceWorkers: 'block',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
});
