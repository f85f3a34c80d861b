import type { Page, Route } from '@playwright/test';

import { createDemoUser, DEMO_NAMES } from '../../dev/seed/seed-accounts';
import { createTestUser } from '../../dev/testing/test-user';
import { getButton, openApp, openTab, setOffline } from '../support/app';
import { typeMessage } from '../support/chat';
import { openImageStudio, seedImageCount, submitImagePrompt } from '../support/media';
import { defineScreenshots } from '../support/screenshots';

const CHAT_REQUESTS = {
  en: 'Draw a puppy in a snowy forest',
  ko: '눈 내리는 숲속의 강아지 그려줘',
};
const UNSAFE_PROMPTS = { en: 'Something violent', ko: '폭력적인 장면' };

/** Runs `sendRequest`, and returns the `generateImage` call that it causes without answering it. */
async function interceptGeneration(page: Page, sendRequest: () => Promise<void>): Promise<Route> {
  const route = new Promise<Route>(
    (resolve) => void page.route('**/generateImage', resolve, { times: 1 }),
  );
  await sendRequest();
  return route;
}

defineScreenshots('image studio', async ({ page, language, t, captureScreen }) => {
  const user = await createDemoUser(language);
  await openApp(page, user, { photoLibrary: 'denied' });
  await openImageStudio(page);
  await page.getByRole('img').nth(3).waitFor();
  await captureScreen('images-studio', { isMain: true });

  await page.getByRole('img').first().click();
  await getButton(page, t('common.delete')).waitFor();
  await page.getByRole('img').waitFor();
  await captureScreen('images-viewer', { isMain: true });
  await getButton(page, t('images.save.action')).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('images-denied');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.delete')).click();
  await captureScreen('images-delete');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.close')).click();

  const route = await interceptGeneration(page, () =>
    submitImagePrompt(page, t('images.empty.examplePrompt')),
  );
  await captureScreen('images-generating', { isMain: true });
  await route.abort();
  await page.getByText(t('images.failures.failed.title')).waitFor();
  await captureScreen('images-failed');

  await submitImagePrompt(page, UNSAFE_PROMPTS[language]);
  await page.getByText(t('images.failures.refused.title')).waitFor();
  await page.getByText(t('images.remaining', { remainingCount: 4, limit: 5 })).waitFor();
  await captureScreen('images-refused');

  await seedImageCount(user, 5);
  await submitImagePrompt(page, t('images.empty.examplePrompt'));
  await page.getByText(t('images.failures.limitReached.title')).waitFor();
  await captureScreen('images-limit', { isMain: true });

  await getButton(page, t('common.close')).click();
  await setOffline(page, true);
  await captureScreen('images-offline');
});

defineScreenshots('first image', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createTestUser({ ...DEMO_NAMES[language], language }));
  await openImageStudio(page);
  await page.getByText(t('images.empty.title')).waitFor();
  await captureScreen('images-empty', { isMain: true });

  await openTab(page, t('common.tabs.chat'));
  const route = await interceptGeneration(page, () => typeMessage(page, CHAT_REQUESTS[language]));
  await captureScreen('images-chat-generating');
  await route.abort();
  await getButton(page, t('common.retry')).waitFor();
  await captureScreen('images-chat-failed', { isMain: true });
  await getButton(page, t('common.retry')).click();
  await page.getByRole('img').waitFor();
  await captureScreen('images-chat');
});
