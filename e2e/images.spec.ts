import type { Page } from '@playwright/test';

import { callFunction, createTestUser, listRecords, type TestUser } from '../dev/testing/test-user';

import { getButton, openApp } from './support/app';
import { typeMessage } from './support/chat';
import { expect, test } from './support/fixtures';
import {
  getImage,
  getPromptField,
  listMediaPaths,
  openImageStudio,
  submitImagePrompt,
} from './support/media';

async function openStudioWithImages(
  page: Page,
  imageCount: number,
  previewSettings = {},
): Promise<TestUser> {
  const user = await createTestUser();
  for (let index = 0; index < imageCount; index += 1) {
    await callFunction(user, 'generateImage', { imageId: `image-${index}`, prompt: 'A cat' });
  }
  await openApp(page, user, previewSettings);
  await openImageStudio(page);
  return user;
}

test('acceptance check 7: a sixth image in a day is refused', async ({ page }) => {
  const user = await openStudioWithImages(page, 4);
  await submitImagePrompt(page, 'A forest in snow');
  await getImage(page, 'A forest in snow').waitFor();

  await submitImagePrompt(page, 'A city at night');

  await expect(page.getByText('You’ve reached today’s image limit.')).toBeVisible();
  await expect(page.getByText('0 of 5 left')).toBeVisible();
  expect(await listRecords(user, 'generatedImages')).toHaveLength(5);
});

test('a refused prompt stays in the field and does not count', async ({ page }) => {
  await openStudioWithImages(page, 0);

  await submitImagePrompt(page, 'Something unsafe');

  await expect(page.getByText('That can’t be drawn.')).toBeVisible();
  await expect(getPromptField(page)).toHaveValue('Something unsafe');
  await expect(page.getByText('5 of 5 left')).toBeVisible();
});

test('an image asked for in Chat can be saved to Photos', async ({ page }) => {
  await openApp(page, await createTestUser());
  await typeMessage(page, 'Draw a sailboat at sunset');

  await getButton(page, 'Save to Photos').click();

  await expect(page.getByText('Saved to Photos')).toBeVisible();
});

test('saving without permission offers the system settings', async ({ page }) => {
  await openStudioWithImages(page, 1, { photoLibrary: 'denied' });

  await getButton(page, 'Save to Photos').click();

  const dialog = page.getByRole('dialog', { name: 'Allow access to Photos' });
  await expect(getButton(dialog, 'Open Settings')).toBeVisible();
});

test('deleting an image removes its file', async ({ page }) => {
  const user = await openStudioWithImages(page, 1);
  await getButton(page, 'Open image: A cat').click();

  await getButton(page, 'Delete').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByText('Picture anything')).toBeVisible();
  await expect.poll(() => listMediaPaths(user, 'images')).toEqual([]);
});
