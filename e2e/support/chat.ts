import type { Locator, Page } from '@playwright/test';

import { toLocalDate } from '@core/scheduling/local-time';
import { TEST_TIME_ZONE } from '@core/testing/builders';

import { seedUsage, type TestUser } from '../../dev/testing/test-user';

import { getButton, setPreviewSetting } from './app';

export function getMicButton(page: Page): Locator {
  return getButton(page, /^(Start talking|말하기)$/);
}

export function getSendButton(page: Page): Locator {
  return getButton(page, /^(Send|보내기)$/);
}

export function getMessageField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Message|메시지)$/ });
}

/** Taps the mic, whose stand-in then plays `sentence`. */
export async function startSpeaking(page: Page, sentence: string): Promise<void> {
  await setPreviewSetting(page, 'sentence', sentence);
  await getMicButton(page).click();
}

export async function speakSentence(page: Page, sentence: string): Promise<void> {
  await startSpeaking(page, sentence);
  await getSendButton(page).click();
}

export async function typeMessage(page: Page, text: string): Promise<void> {
  await getMessageField(page).fill(text);
  await getSendButton(page).click();
}

export async function seedMessageCount(user: TestUser, chatCount: number): Promise<void> {
  const date = toLocalDate(new Date().toISOString(), TEST_TIME_ZONE);
  await seedUsage(user, date, { chatCount });
}
