import type { Page } from '@playwright/test';

/** Sends the app to the background and back, which the preview reads from the page's visibility. */
export async function backgroundAndResumeApp(page: Page): Promise<void> {
  for (const visibilityState of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, visibilityState);
  }
}
