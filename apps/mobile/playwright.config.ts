import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const EXPORT_PORT = 8083;

// PREVIEW_URL points the tests at a running preview instead of a fresh export.
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${EXPORT_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--enable-unsafe-swiftshader'] },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'bench', testDir: 'bench/preview', workers: 1, timeout: 900_000 },
    { name: '390x844', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: '320x568',
      testDir: 'e2e/screenshots',
      testIgnore: 'completion-frames.spec.ts',
      use: { deviceScaleFactor: 2, viewport: { width: 320, height: 568 } },
    },
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run build -w @starwend/preview && serve apps/mobile/dev/dist --single --no-clipboard --no-compression --listen tcp://localhost:${EXPORT_PORT}`,
        cwd: '../..',
        env: { NO_UPDATE_CHECK: '1' },
        port: EXPORT_PORT,
        timeout: 1_200_000,
      },
});
