import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium';
import { PHONE_CONTEXT } from './test/support/app-driver';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
