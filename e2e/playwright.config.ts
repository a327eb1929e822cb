import { defineConfig } from '@playwright/test';
import { appOrigin } from '../dev/backend/environment';
import { getChromiumOptions } from '../dev/backend/chromium';

export default defineConfig({
  outputDir: '../test-results',
  // Each test starts from an empty database, which all tests share.
  workers: 1,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appOrigin,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Rome',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
