import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS, PREVIEW_SERVER_ARGS, PREVIEW_URL } from './e2e/support/preview';

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 20_000 },
  workers: 2,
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
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
  webServer: {
    command: `sirv ${PREVIEW_SERVER_ARGS.join(' ')}`,
    url: PREVIEW_URL,
    reuseExistingServer: true,
  },
});
