import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/support/chromium.js';

// With PREVIEW_URL, the tests use a preview that is already running.
const TEST_PORT = process.env.PORT ?? '8090';
const baseURL = process.env.PREVIEW_URL ?? `http://localhost:${TEST_PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node dev/server/start.js --preview',
    env: { PORT: TEST_PORT },
    url: baseURL,
    reuseExistingServer: Boolean(process.env.PREVIEW_URL),
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
  },
});
