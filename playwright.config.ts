import { defineConfig } from '@playwright/test';
import which from 'which';

import { LOOPBACK_HOST, PREVIEW_PORT } from './dev/emulator-config';

const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  workers: 1,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Seoul',
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
  webServer: {
    command: `sirv dev/web/dist --single --quiet --host ${LOOPBACK_HOST} --port ${PREVIEW_PORT}`,
    url: PREVIEW_URL,
    reuseExistingServer: true,
  },
});
