import { defineConfig } from '@playwright/test';
import which from 'which';

import { PORTS } from './dev/ports';

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((command) => which.sync(command, { nothrow: true }))
    .find((commandPath) => commandPath !== null);

const previewUrl = `http://localhost:${PORTS.metro}`;

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'flows', testIgnore: 'screenshots/**', workers: 1 },
    { name: 'screenshots', testDir: 'e2e/screenshots', fullyParallel: true, timeout: 600_000 },
  ],
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  webServer: {
    command: 'npm run dev',
    url: previewUrl,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
