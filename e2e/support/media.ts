import type { Locator, Page } from '@playwright/test';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { buildMediaKey, type MediaKind } from '@core/records/media-key';
import { usageDaySchema } from '@core/records/usage-day';
import { toLocalDate } from '@core/scheduling/local-time';
import { TEST_TIME_ZONE } from '@core/testing/builders';

import { getMediaPath } from '../../dev/fakes/disk-media-store';
import { seedRecords, type TestUser } from '../../dev/testing/test-user';

import { getButton } from './app';

export function getImage(page: Page, name: string): Locator {
  return page.getByRole('img', { name, exact: true });
}

export function getPromptField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Describe an image|어떤 이미지를)/ });
}

export async function openImageStudio(page: Page): Promise<void> {
  await page.getByRole('tab', { name: /^(Records|기록)$/ }).click();
  await page.getByRole('tab', { name: /^(Images|이미지)$/ }).click();
}

export async function submitImagePrompt(page: Page, prompt: string): Promise<void> {
  await getPromptField(page).fill(prompt);
  await getButton(page, /^(Generate|만들기)$/).click();
}

/** Picks one file for each of `buffers` in the diary editor. */
export async function pickPhotos(page: Page, buffers: Buffer[]): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^(Add photos|사진 추가)$/).click();
  const files = buffers.map((buffer, index) => ({
    name: `${index}.png`,
    mimeType: 'image/png',
    buffer,
  }));
  await (await fileChooser).setFiles(files);
}

/** The paths of the user's files in the media store. */
export function listMediaPaths({ userId }: TestUser, kind: MediaKind): string[] {
  const directory = getMediaPath(buildMediaKey(userId, kind, ''));
  return existsSync(directory) ? readdirSync(directory).map((name) => join(directory, name)) : [];
}

export async function seedImageCount(user: TestUser, imageCount: number): Promise<void> {
  const date = toLocalDate(new Date().toISOString(), TEST_TIME_ZONE);
  await seedRecords(user, 'usageDays', [
    usageDaySchema.parse({ id: date, userId: user.userId, date, imageCount }),
  ]);
}
