import { buildMediaKey } from '@core/records/media-key';
import { buildDiaryEntry } from '@core/testing/builders';

import { renderIllustration } from '../../dev/fakes/illustration/render-illustration';
import { seedPhoto } from '../../dev/seed/media';
import { createTestUser, seedRecords } from '../../dev/testing/test-user';
import { getButton, openApp, openTab, setOffline } from '../support/app';
import { getImage, pickPhotos } from '../support/media';
import { defineScreenshots } from '../support/screenshots';

const ENTRY_TEXTS = { en: 'Three days by the sea.', ko: '바닷가에서 보낸 사흘.' };
const STORED_SCENES = ['sea at sunset', 'coffee in the morning', 'summer flowers', 'city at night'];
const PICKED_SCENES = ['autumn forest', 'snow mountain', 'spring park', 'desert at dusk', 'rain'];

defineScreenshots('diary photos', async ({ page, language, t, captureScreen }) => {
  const user = await createTestUser({ language });
  const storedKeys = await Promise.all(STORED_SCENES.map((scene) => seedPhoto(user, scene)));
  const photoKeys = [...storedKeys, buildMediaKey(user.userId, 'photos', 'missing.jpg')];
  const polishedText = ENTRY_TEXTS[language];
  await seedRecords(user, 'diaryEntries', [
    buildDiaryEntry({ date: '2027-01-02', polishedText, photoKeys }),
  ]);
  await openApp(page, user);
  await openTab(page, t('common.tabs.diary'));
  await getImage(page, t('photos.photo', { position: 3, total: 5 })).waitFor();
  await captureScreen('photos-timeline', { isMain: true });

  await page.getByText(polishedText).click();
  await getImage(page, t('photos.missing')).waitFor();
  await captureScreen('photos-editor', { isMain: true });

  await getButton(page, t('photos.photo', { position: 2, total: 5 })).click();
  await page.getByText(t('photos.position', { position: 2, total: 5 })).waitFor();
  await captureScreen('photos-viewer', { isMain: true });
  await page.getByRole('radio').last().click();
  await page.getByText(t('photos.missing')).waitFor();
  await captureScreen('photos-viewer-missing');
  await getButton(page, t('common.close')).click();

  await pickPhotos(page, [Buffer.from('not an image')]);
  await page.getByText(t('photos.unreadable')).waitFor();
  await captureScreen('photos-unreadable');

  await setOffline(page, true);
  await pickPhotos(
    page,
    await Promise.all(PICKED_SCENES.map((scene) => renderIllustration(scene))),
  );
  await getImage(page, t('photos.photo', { position: 10, total: 10 })).waitFor();
  await getButton(page, t('photos.add')).click();
  await page.getByText(t('photos.limitReached', { maxCount: 10 })).waitFor();
  await captureScreen('photos-limit');

  await getButton(page, t('common.save')).click();
  await page.getByText(t('diary.editor.saved')).waitFor();
  await page.getByRole('button').getByText(polishedText).click();
  await getImage(page, t('photos.photo', { position: 10, total: 10 })).waitFor();
  await captureScreen('photos-queued');
});
