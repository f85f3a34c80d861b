import type { Locator, Page } from '@playwright/test';

import { TEST_PASSWORD, type TestUser } from '../../dev/testing/test-user';
import { getPreviewSettingKey } from '../../dev/web/preview-settings';

const APP_START_TIMEOUT_MS = 60_000;

/** Signs `user` in without the hosted login page, and waits for Chat's history. */
export async function openApp(
  page: Page,
  user: TestUser,
  previewSettings: Record<string, string> = {},
): Promise<void> {
  await page.goto('/');
  for (const [name, value] of Object.entries(previewSettings))
    await setPreviewSetting(page, name, value);
  await page.evaluate(({ email, password }) => signInForTest(email, password), {
    email: user.email,
    password: TEST_PASSWORD,
  });
  await page.getByRole('tablist').waitFor({ timeout: APP_START_TIMEOUT_MS });
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
}

export async function setPreviewSetting(page: Page, name: string, value: string): Promise<void> {
  await page.evaluate((item) => localStorage.setItem(item.key, item.value), {
    key: getPreviewSettingKey(name),
    value,
  });
}

export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

/** Cuts off the emulators but keeps the preview reachable, so that the app can relaunch offline. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const previewOrigin = new URL(page.url()).origin;
  if (isOffline) {
    await page.route(
      (url) => url.protocol === 'http:' && url.origin !== previewOrigin,
      (route) => route.abort('internetdisconnected'),
    );
  } else {
    await page.unrouteAll();
  }
  await setPreviewSetting(page, 'network', isOffline ? 'offline' : 'online');
  await page.evaluate(
    (eventName) => dispatchEvent(new Event(eventName)),
    isOffline ? 'offline' : 'online',
  );
}
