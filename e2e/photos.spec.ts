import type { Page } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';
import { readFileSync } from 'node:fs';

import { buildDiaryEntry } from '@core/testing/builders';

import { seedPhoto } from '../dev/seed/media';
import { createTestUser, seedRecords, type TestUser } from '../dev/testing/test-user';

import { getButton, openApp, openTab, setOffline } from './support/app';
import { expect, test } from './support/fixtures';
import { getImage, listMediaPaths, pickPhotos } from './support/media';

function createPng(width = 40, height = 30): Buffer {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}

async function openEntryWithPhoto(page: Page): Promise<TestUser> {
  const user = await createTestUser();
  const photoKeys = [await seedPhoto(user, 'river at sunrise')];
  await seedRecords(user, 'diaryEntries', [
    buildDiaryEntry({ date: '2027-01-01', polishedText: 'A walk.', photoKeys }),
  ]);
  await openApp(page, user);
  await openTab(page, 'Diary');
  await page.getByText('A walk.').click();
  await getButton(page, 'Photo 1 of 1').getByRole('img').waitFor();
  return user;
}

test('a photo attached offline survives a relaunch and uploads on reconnection', async ({
  page,
}) => {
  const user = await openEntryWithPhoto(page);
  await setOffline(page, true);
  await pickPhotos(page, [createPng()]);
  await getImage(page, 'Photo 2 of 2').waitFor();
  await getButton(page, 'Save').click();
  await page.getByText('Entry saved').waitFor();

  await page.reload();
  await expect(getImage(page, 'Photo 1 of 2')).toBeVisible();
  await expect(getImage(page, 'Photo 2 of 2')).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listMediaPaths(user, 'photos')).toHaveLength(2);
  await expect(getImage(page, 'Waiting to upload')).toBeHidden();
});

test('replacing a photo leaves only a resized JPEG in the media store', async ({ page }) => {
  const user = await openEntryWithPhoto(page);

  await getButton(page, 'Remove photo 1').click();
  await pickPhotos(page, [createPng(4_000, 1_000)]);
  await expect(getImage(page, 'Photo 1 of 1')).toHaveJSProperty('naturalWidth', 2_048);
  await getButton(page, 'Save').click();

  await expect
    .poll(() =>
      listMediaPaths(user, 'photos').map((path) => readFileSync(path).toString('latin1', 6, 10)),
    )
    .toEqual(['JFIF']);
});

test('an eleventh photo gets a message, and ten are kept', async ({ page }) => {
  await openEntryWithPhoto(page);

  await pickPhotos(
    page,
    Array.from({ length: 10 }, () => createPng()),
  );

  await expect(page.getByText('An entry holds up to 10 photos.')).toBeVisible();
  await expect(page.getByText('Photos · 10 of 10')).toBeVisible();
});

test('an unreadable photo gets a message, and the others are kept', async ({ page }) => {
  await openEntryWithPhoto(page);

  await pickPhotos(page, [Buffer.from('not an image'), createPng()]);

  await expect(page.getByText('A photo couldn’t be added.')).toBeVisible();
  await expect(page.getByText('Photos · 2 of 10')).toBeVisible();
});

test('a double tap in the viewer zooms the photo', async ({ page }) => {
  await openEntryWithPhoto(page);
  await getButton(page, 'Photo 1 of 1').click();
  await page.getByRole('heading', { name: '1 of 1', exact: true }).waitFor();
  const photo = getImage(page, 'Photo 1 of 1');

  await photo.dblclick({ force: true });

  await expect.poll(() => photo.boundingBox()).toMatchObject({ width: 975 });
});
