import { defineConfig } from '@playwright/test';

import { chromiumPath } from './e2e/support/chromium';

const port = Number(process.env.E2E_PORT ?? 8765);
const build = process.env.E2E_BUILD ?? 'dist';

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${port}`,
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: { executablePath: chromiumPath() },
  },
  webServer: {
    command: `npx serve --single --no-clipboard --no-request-logging --listen tcp://localhost:${port} "${build}"`,
    env: { NO_UPDATE_CHECK: '1' },
    port,
  },
});
