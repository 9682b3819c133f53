import { defineConfig } from '@playwright/test';

import { getDevPorts } from './dev/ports';
import { findChromium } from './dev/scripts/chromium';

const ports = getDevPorts(Number(process.env.E2E_PORT ?? 18081));

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${ports.bundler}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { deviceScaleFactor: 1.5 },
    },
  ],
  webServer: {
    command: `tsx dev/scripts/startTestStack.ts ${ports.bundler}`,
    url: `http://127.0.0.1:${ports.server}/health`,
    env: { RUST_LOG: 'warn,sqlx=error' },
    // The first run compiles the server.
    timeout: 20 * 60_000,
  },
});
