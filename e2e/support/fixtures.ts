import { test as baseTest, expect } from '@playwright/test';

import { getPreviewSettingKey } from '../../dev/web/preview-settings';

// What the browser and the Firestore SDK print for a request that fails, which tests cause on purpose.
const NETWORK_ERROR_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore backend/;
const METRO_SOCKET_PATTERN = /\/(hot|message)\b/;

/** Playwright's `test`, which also fails when the app logs an error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errorMessages: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
        errorMessages.push(message.text());
    });
    // Against `npm run dev`, saving a file would otherwise reload the page in the middle of a test.
    await page.context().routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
    await page.addInitScript((key) => {
      Object.defineProperty(navigator, 'onLine', {
        get: () => localStorage.getItem(key) !== 'offline',
      });
    }, getPreviewSettingKey('network'));

    await runTest(page);

    expect(errorMessages).toEqual([]);
  },
});

export { expect };
