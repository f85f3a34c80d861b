import { createDemoUser, DEMO_NAMES } from '../../dev/seed/seed-accounts';
import { createTestUser } from '../../dev/testing/test-user';
import { getButton, openApp, openTab, setOffline } from '../support/app';
import { getDiaryTextField } from '../support/diary';
import { defineScreenshots } from '../support/screenshots';

const KEYWORDS = { en: 'Jisoo', ko: '지수가' };
const OFFLINE_KEYWORDS = { en: 'yoga', ko: '요가' };
const DRAFT_TEXTS = {
  en: 'First snow tonight. I stood outside until',
  ko: '첫눈이 왔다. 한참을 밖에 서 있다가',
};

defineScreenshots('diary timeline and editor', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createDemoUser(language));
  await openTab(page, t('common.tabs.diary'));
  const todayCard = getButton(
    page,
    new RegExp(`^${t('common.today')}, .*${t('diary.photoCount', { count: 2 })}`),
  );
  await todayCard.getByRole('img').nth(1).waitFor();
  await captureScreen('diary-timeline', { isMain: true });

  await todayCard.click();
  await getDiaryTextField(page).waitFor();
  await captureScreen('diary-editor', { isMain: true });
  await getButton(page, t('diary.editor.delete')).click();
  await captureScreen('diary-delete');
  await getButton(page, t('common.cancel')).click();
  await getButton(page, t('common.close')).click();

  await todayCard.hover();
  await page.mouse.wheel(0, 1_450);
  await page.getByRole('img', { name: t('photos.photo', { position: 3, total: 4 }) }).waitFor();
  await captureScreen('diary-timeline-scrolled');
});

defineScreenshots('diary search', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createDemoUser(language));
  await openTab(page, t('common.tabs.diary'));
  await getButton(page, t('diary.search.label')).click();
  await captureScreen('diary-search-prompt');

  const searchField = page.getByRole('textbox', { name: t('diary.search.label') });
  await searchField.fill(KEYWORDS[language]);
  await page.getByRole('img', { name: t('photos.photo', { position: 3, total: 4 }) }).waitFor();
  await captureScreen('diary-search-results', { isMain: true });
  await searchField.fill('Paris');
  await page.getByText(t('diary.search.emptyTitle')).waitFor();
  await captureScreen('diary-search-empty');

  await setOffline(page, true);
  await searchField.fill(OFFLINE_KEYWORDS[language]);
  await page.getByText(t('sync.incompleteList.uncached')).waitFor();
  await captureScreen('diary-search-offline');
  await getButton(page, t('common.back')).click();
  await captureScreen('diary-timeline-offline');
  await getButton(page, t('diary.trends.title')).click();
  await openTab(page, t('diary.trends.scales.month'));
  await captureScreen('mood-offline');
});

defineScreenshots('mood trends', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createDemoUser(language));
  await openTab(page, t('common.tabs.diary'));
  await getButton(page, t('diary.trends.title')).click();
  for (const scale of ['month', 'week', 'day'] as const) {
    await openTab(page, t(`diary.trends.scales.${scale}`));
    await page.getByRole('radio', { checked: true }).waitFor();
    await captureScreen(`mood-${scale}`, { isMain: scale === 'week' });
  }

  await getButton(page, t('diary.trends.earlier')).click();
  await page.getByRole('radio').first().click();
  await captureScreen('mood-gaps');
  await openTab(page, t('diary.trends.scales.week'));
  await getButton(page, /^Read \d|읽기$/).click();
  await page.getByRole('img', { name: t('photos.photo', { position: 2, total: 2 }) }).waitFor();
  await captureScreen('mood-period-entries', { isMain: true });
});

defineScreenshots('a new diary', async ({ page, language, t, captureScreen }) => {
  await openApp(page, await createTestUser({ ...DEMO_NAMES[language], language }));
  await openTab(page, t('common.tabs.diary'));
  await page.getByText(t('diary.empty.title')).waitFor();
  await captureScreen('diary-empty', { isMain: true });
  await getButton(page, t('diary.trends.title')).click();
  await page.getByText(t('diary.trends.emptyTitle')).waitFor();
  await captureScreen('mood-empty');

  await getButton(page, t('diary.trends.emptyAction')).click();
  await getButton(page, t('common.save')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('diary-editor-invalid');
  await getDiaryTextField(page).fill(DRAFT_TEXTS[language]);
  await getButton(page, t('common.close')).click();
  await captureScreen('diary-editor-discard');

  await page.goto('/diary');
  await getButton(page, t('diary.draft.continue')).waitFor();
  await captureScreen('diary-draft-banner');
  await getButton(page, t('diary.draft.continue')).click();
  await captureScreen('diary-editor-restored');
});
