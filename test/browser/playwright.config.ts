import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../dev/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../../test-results',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: process.env.E2E_APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'America/New_York',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  // Set E2E_APP_URL to reuse a running `support/serve.ts`; otherwise it is captured from its output.
  webServer: process.env.E2E_APP_URL
    ? undefined
    : {
        command: 'node --import tsx support/serve.ts',
        wait: { stdout: /E2E_APP_URL=(?<e2e_app_url>\S+)/ },
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
});
