import type { Page } from '@playwright/test';

import { FIRESTORE_PORT } from '../../dev/emulator-config';
import { TEST_PASSWORD, type TestUser } from '../../dev/testing/test-user';

import { getButton, setOffline } from './app';

export async function openLoginPage(page: Page): Promise<void> {
  await getButton(page, /^(Sign in or create an account|로그인 또는 회원가입)$/).click();
  await page.waitForURL(/\/login\?/);
}

export async function submitLoginForm(
  page: Page,
  email: string,
  password: string = TEST_PASSWORD,
): Promise<void> {
  await page.getByLabel(/^(Email|이메일)$/).fill(email);
  await page.getByLabel(/^(Password|비밀번호)$/).fill(password);
  await page.keyboard.press('Enter');
}

/** Signs `user` in, and loses the connection before the profile has loaded. */
export async function signInWithoutDatabase(page: Page, { email }: TestUser): Promise<void> {
  await blockDatabase(page);
  await page.evaluate((login) => signInForTest(login.email, login.password), {
    email,
    password: TEST_PASSWORD,
  });
  await setOffline(page, true);
}

export async function openSettings(page: Page): Promise<void> {
  await getButton(page, /^(Settings|설정)$/).click();
}

/** Presses a button, and then the button that confirms it in the sheet that opens. */
export async function pressAndConfirm(
  page: Page,
  label: string,
  confirmLabel: string = label,
): Promise<void> {
  await getButton(page, label).click();
  await getButton(page.getByRole('dialog'), confirmLabel).click();
}

export async function blockDatabase(page: Page): Promise<void> {
  await page.route(
    (url) => url.port === String(FIRESTORE_PORT),
    (route) => route.abort(),
  );
}
