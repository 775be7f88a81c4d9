import { defineConfig } from '@playwright/test';
import { WINDOW } from './__tests__/browser/support/phone.js';
import { chromiumOptions } from './test/chromium.js';

export default defineConfig({
  testDir: '__tests__/browser',
  testMatch: '*.spec.js',
  globalSetup: './__tests__/browser/support/servePreview.js',
  fullyParallel: true,
  workers: 3,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...WINDOW,
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
