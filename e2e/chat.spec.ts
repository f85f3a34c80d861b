import { formatInTimeZone } from 'date-fns-tz';

import { addInstantMinutes } from '@core/scheduling/local-time';
import { buildMessage, buildTask, TEST_TIME_ZONE } from '@core/testing/builders';

import { createTestUser, listRecords, seedRecords } from '../dev/testing/test-user';

import { getButton, openApp, setOffline } from './support/app';
import {
  getMessageField,
  getMicButton,
  seedMessageCount,
  speakSentence,
  startSpeaking,
  typeMessage,
} from './support/chat';
import { expect, test } from './support/fixtures';

const formatWeekdayTime = (instant) => formatInTimeZone(instant, TEST_TIME_ZONE, 'EEEE HH:mm');

async function openChat(page, profile = {}, previewSettings = {}) {
  const user = await createTestUser(profile);
  await openApp(page, user, previewSettings);
  return user;
}

async function holdMicUntilPreview(page) {
  await getMicButton(page).hover();
  await page.mouse.down();
  await page.getByText('2:00 – 3:00 PM').waitFor();
}

for (const { language, sentence, cardLabel, title } of [
  {
    language: 'en',
    sentence: 'Dentist Thursday at 2pm',
    cardLabel: 'Event created',
    title: 'Dentist',
  },
  { language: 'ko', sentence: '목요일 오후 2시에 치과', cardLabel: '일정 추가', title: '치과' },
]) {
  test(`acceptance check 2: a spoken event gets a reminder 15 minutes before (${language})`, async ({
    page,
  }) => {
    const user = await openChat(page, { language });

    await startSpeaking(page, sentence);

    await expect(page.getByText(cardLabel)).toBeVisible();
    const [event] = await listRecords(user, 'events');
    const [reminder] = await listRecords(user, 'reminders');
    expect([event.title, formatWeekdayTime(event.start)]).toEqual([title, 'Thursday 14:00']);
    expect([reminder.status, formatWeekdayTime(reminder.fireAt)]).toEqual([
      'scheduled',
      'Thursday 13:45',
    ]);
  });
}

test('acceptance check 1: an overlapping event names the first, and both are kept', async ({
  page,
}) => {
  const user = await openChat(page);
  await typeMessage(page, 'Dentist Thursday next week at 2pm');

  await speakSentence(page, 'Meeting Thursday next week 2:30pm for an hour');
  await expect(page.getByText('Overlaps Dentist')).toBeVisible();
  await getButton(page, 'Keep both').click();

  await expect(page.getByText('Overlaps Dentist')).toBeHidden();
  expect(await listRecords(user, 'events')).toHaveLength(2);
});

test('acceptance check 8: the 31st message gets the upgrade prompt and is not processed', async ({
  page,
}) => {
  const user = await openChat(page);
  await seedMessageCount(user, 30);

  await speakSentence(page, 'Dentist Thursday at 2pm');

  await expect(getButton(page, 'Upgrade to Premium')).toBeVisible();
  expect(await listRecords(user, 'events')).toEqual([]);
});

test('Undo made offline removes the event and its reminder after reconnecting', async ({
  page,
}) => {
  const user = await openChat(page);
  await speakSentence(page, 'Dentist Thursday at 2pm');
  await getButton(page, 'Undo').waitFor();

  await setOffline(page, true);
  await getButton(page, 'Undo').click();
  await expect(page.getByText('Undone')).toBeVisible();
  await setOffline(page, false);

  await expect.poll(() => listRecords(user, 'events')).toEqual([]);
  expect(await listRecords(user, 'reminders')).toEqual([]);
});

test('Undo asks first when a follow-up has changed the event', async ({ page }) => {
  await openChat(page);
  await typeMessage(page, 'Dentist Thursday next week at 2pm');
  await typeMessage(page, 'Make it 4pm');
  await page.getByText('Event updated').waitFor();

  await getButton(page, 'Undo').last().click();

  await expect(page.getByRole('dialog', { name: 'Undo your later edit too?' })).toBeVisible();
});

test('releasing a held mic sends', async ({ page }) => {
  await openChat(page, {}, { sentence: 'Dentist Thursday at 2pm' });
  await holdMicUntilPreview(page);

  await page.mouse.up();

  await expect(page.getByText('29 left today')).toBeVisible();
});

test('sliding away from a held mic cancels', async ({ page }) => {
  await openChat(page, {}, { sentence: 'Dentist Thursday at 2pm' });
  await holdMicUntilPreview(page);

  await page.mouse.move(20, 200, { steps: 4 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Try saying' })).toBeVisible();
});

test('tapping an option answers a clarifying question', async ({ page }) => {
  const user = await openChat(page);
  await speakSentence(page, 'Flight to Jeju Friday next week at 8');

  await getButton(page, '8 PM').click();

  await page.getByText('Event created').waitFor();
  const [event] = await listRecords(user, 'events');
  expect(formatWeekdayTime(event.start)).toBe('Friday 20:00');
});

test('a failed message can be retried after a relaunch', async ({ page }) => {
  await openChat(page);
  await page.route('**/chat', (route) => route.abort(), { times: 1 });
  await speakSentence(page, 'Dentist Thursday at 2pm');
  await page.getByText('Not sent').waitFor();

  await page.reload();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Event created')).toBeVisible();
});

test('text written offline can be saved as a diary entry', async ({ page }) => {
  const user = await openChat(page);
  await setOffline(page, true);

  await getMessageField(page).fill('um a quiet day on the train');
  await getButton(page, 'Save to diary').click();
  await setOffline(page, false);

  await expect
    .poll(() => listRecords(user, 'diaryEntries'))
    .toMatchObject([
      { rawText: 'um a quiet day on the train', polishedText: 'A quiet day on the train.' },
    ]);
});

test('a denied microphone leaves the text field and a link to Settings', async ({ page }) => {
  await openChat(page, {}, { microphone: 'denied' });

  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await expect(getMessageField(page)).toBeVisible();
  await expect(getMicButton(page)).toBeHidden();
});

test('scrolling up loads earlier messages', async ({ page }) => {
  const user = await createTestUser();
  const messages = Array.from({ length: 40 }, (_, index) =>
    buildMessage({
      id: `message-${index}`,
      text: `Note ${index}`,
      createdAt: addInstantMinutes('2026-03-10T01:00:00.000Z', index),
    }),
  );
  await seedRecords(user, 'messages', messages);
  await openApp(page, user);

  await page.getByText('Note 10', { exact: true }).scrollIntoViewIfNeeded();

  await expect(page.getByText('Note 0', { exact: true })).toBeAttached();
});

test('a reply comes into view after one that was taller than the screen', async ({ page }) => {
  const user = await openChat(page);
  await seedRecords(
    user,
    'tasks',
    Array.from({ length: 10 }, (_, index) => buildTask({ id: `task-${index}` })),
  );
  await typeMessage(page, 'What are my tasks?');
  await expect(page.getByText(/10 .*tasks/)).toBeInViewport();

  await typeMessage(page, 'Dentist Thursday at 2pm');

  await expect(page.getByText('Event created')).toBeInViewport();
});
