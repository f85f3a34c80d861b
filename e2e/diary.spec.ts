import { addLocalDays, getWeekStart } from '@core/scheduling/local-time';

import { createTestUser, listRecords } from '../dev/testing/test-user';

import { getButton, openApp, openTab, setOffline } from './support/app';
import { speakSentence } from './support/chat';
import { createDiaryUser, getDiaryTextField, getPastDate } from './support/diary';
import { expect, test } from './support/fixtures';

const TRANSCRIPT = 'um today I walked by the river and felt great';

test('acceptance check 4: a spoken entry shows its original and polished text in the editor', async ({
  page,
}) => {
  const user = await createTestUser();
  await openApp(page, user);

  await speakSentence(page, TRANSCRIPT);
  await getButton(page, 'Edit').click();

  await expect(getDiaryTextField(page)).toHaveValue('Today I walked by the river and felt great.');
  await expect(page.getByText(TRANSCRIPT).filter({ visible: true })).toHaveCount(1);
  expect(await listRecords(user, 'diaryEntries')).toMatchObject([{ rawText: TRANSCRIPT }]);
});

test('acceptance check 5: moods 2 and 4 in one week plot a single point at 3', async ({ page }) => {
  const monday = getWeekStart(getPastDate(7));
  await openApp(
    page,
    await createDiaryUser([
      { date: monday, mood: 2 },
      { date: addLocalDays(monday, 6), mood: 4 },
    ]),
  );
  await openTab(page, 'Diary');

  await getButton(page, 'Mood trends').click();
  await openTab(page, 'Week');

  await expect(page.getByRole('radio')).toHaveAccessibleName(/: 3\.0, Okay$/);
});

test('a point of an earlier period leads to its entries', async ({ page }) => {
  const entries = [
    { date: getPastDate(8), mood: 5, polishedText: 'Sunny.' } as const,
    { date: getPastDate(9), mood: 1, polishedText: 'Fever.' } as const,
  ];
  await openApp(page, await createDiaryUser(entries));
  await openTab(page, 'Diary');
  await getButton(page, 'Mood trends').click();

  await getButton(page, 'Earlier').click();
  await page.getByRole('radio', { name: '1.0, Awful' }).click();
  await getButton(page, 'Read 1 entry').click();

  await expect(getButton(page, /Sunny|Fever/)).toContainText('Fever.');
});

test('scrolling the timeline loads older pages', async ({ page }) => {
  await openApp(
    page,
    await createDiaryUser(
      Array.from({ length: 45 }, (_, index) => ({ polishedText: `Entry ${index}.` })),
    ),
  );
  await openTab(page, 'Diary');
  await getButton(page, /Entry 0\./).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    expect(await page.getByText('Entry 44.').count()).toBe(1);
  }).toPass();
});

test('search finds an old entry by Korean keywords typed with other particles', async ({
  page,
}) => {
  const recentEntries = Array.from({ length: 45 }, () => ({ polishedText: '한강을 달렸다.' }));
  await openApp(
    page,
    await createDiaryUser([...recentEntries, { polishedText: '지수와 한강을 걸었다.' }]),
  );
  await openTab(page, 'Diary');

  await getButton(page, 'Search diary').click();
  await page.getByRole('textbox', { name: 'Search diary' }).fill('한강에서 지수랑');

  await expect(getButton(page, /한강/)).toContainText('지수와 한강을 걸었다.');
});

test('search finds cached entries offline', async ({ page }) => {
  await openApp(
    page,
    await createDiaryUser([{ polishedText: 'I walked home.' }, { polishedText: 'I stayed home.' }]),
  );
  await openTab(page, 'Diary');
  await page.getByText('I stayed home.').waitFor();
  await setOffline(page, true);

  await getButton(page, 'Search diary').click();
  await page.getByRole('textbox', { name: 'Search diary' }).fill('walking');

  await expect(getButton(page, /home/)).toContainText('I walked home.');
});

test('a draft survives a relaunch and saves as one entry', async ({ page }) => {
  const user = await createTestUser();
  await openApp(page, user);
  await openTab(page, 'Diary');
  await getButton(page, 'New entry').click();
  await getDiaryTextField(page).fill('Half a thought');
  await page.getByRole('radio', { name: 'Good' }).click();

  await page.goto('/diary');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Save').click();

  await expect
    .poll(() => listRecords(user, 'diaryEntries'))
    .toMatchObject([{ polishedText: 'Half a thought', mood: 4 }]);
  await expect(getButton(page, 'Continue')).toBeHidden();
});

test('deleting an entry removes its words from the chat history', async ({ page }) => {
  const user = await createTestUser();
  await openApp(page, user);
  await speakSentence(page, TRANSCRIPT);
  await getButton(page, 'Edit').click();

  await getButton(page, 'Delete entry').click();
  await getButton(page.getByRole('dialog'), 'Delete').click();

  await expect(page.getByText('walked by the river')).toHaveCount(0);
  await expect.poll(() => listRecords(user, 'messages')).toEqual([]);
});
