import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  // e2e/faults holds Vitest files.
  testMatch: '*.spec.ts',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  use: {
    launchOptions,

    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
