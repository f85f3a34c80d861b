import { DEMO_NAMES } from '../../dev/seed/seed-accounts';
import { createTestUser } from '../../dev/testing/test-user';
import { getButton, openApp, setOffline } from '../support/app';
import {
  getMessageField,
  getMicButton,
  getSendButton,
  seedMessageCount,
  typeMessage,
} from '../support/chat';
import { defineScreenshots } from '../support/screenshots';

const SENTENCES = {
  en: {
    firstEvent: 'Team sync Thursday at 1:30pm',
    twoActions: 'Dentist Thursday at 2pm and remind me to call Mom in 30 minutes',
    diary: 'um today I walked along the river with Jisoo and we had noodles I felt really happy',
    question: 'When did I last see Jisoo?',
    ambiguous: 'Flight to Jeju on Friday at 8',
    task: 'Add buy oat milk to my tasks',
  },
  ko: {
    firstEvent: '목요일 오후 1시 30분에 팀 회의',
    twoActions: '목요일 오후 2시에 치과 그리고 30분 뒤에 엄마한테 전화하라고 알려줘',
    diary: '음 오늘 지수랑 한강을 걷고 칼국수를 먹었어 정말 행복했어',
    question: '지수랑 마지막으로 만난 게 언제였지?',
    ambiguous: '금요일 8시에 지수랑 약속 잡아줘',
    task: '할 일에 우유 사기 추가해줘',
  },
};

defineScreenshots('chat conversation', async ({ page, language, t, captureScreen }) => {
  const sentences = SENTENCES[language];
  await openApp(page, await createTestUser({ language, ...DEMO_NAMES[language] }), {
    sentence: sentences.twoActions,
    notifications: 'granted',
  });
  await page.getByText(t('chat.trySaying')).waitFor();
  await captureScreen('chat-empty', { isMain: true });

  await getMessageField(page).fill(sentences.firstEvent);
  await captureScreen('chat-typing', { isMain: true });
  await getSendButton(page).click();
  await getButton(page, t('common.undo')).waitFor();

  await getMicButton(page).hover();
  await page.mouse.down();
  await page.getByText(sentences.twoActions).last().waitFor();
  await captureScreen('chat-listening', { isMain: true });
  await page.mouse.up();
  await getButton(page, t('chat.card.keepBoth')).waitFor();
  await captureScreen('chat-cards', { isMain: true });

  await typeMessage(page, sentences.diary);
  await page.getByRole('radiogroup').waitFor();
  await captureScreen('chat-diary-card', { isMain: true });

  await typeMessage(page, sentences.question);
  await typeMessage(page, sentences.ambiguous);
  await getButton(page, t('common.cancel')).waitFor();
  await captureScreen('chat-answer-and-clarification');
});

defineScreenshots('chat problems', async ({ page, language, t, captureScreen }) => {
  const user = await createTestUser({ language, ...DEMO_NAMES[language] });
  await seedMessageCount(user, 30);
  await openApp(page, user);

  const chatRoute = new Promise((resolve) => page.route('**/chat', resolve));
  await typeMessage(page, SENTENCES[language].task);
  await captureScreen('chat-sending');
  await (await chatRoute).abort();
  await page.getByText(t('chat.notSent')).waitFor();
  await captureScreen('chat-failed');

  await page.unrouteAll();
  await getButton(page, t('common.retry')).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen('chat-limit', { isMain: true });
  await getButton(page, t('chat.limit.notNow')).click();

  await setOffline(page, true);
  await getButton(page, t('chat.saveToDiary')).waitFor();
  await captureScreen('chat-offline', { isMain: true });
});

defineScreenshots(
  'chat without a microphone, and an unknown route',
  async ({ page, language, t, captureScreen }) => {
    await openApp(page, await createTestUser({ language, ...DEMO_NAMES[language] }), {
      microphone: 'denied',
    });
    await page.getByText(t('chat.trySaying')).waitFor();
    await captureScreen('chat-microphone-denied');

    await page.goto('/unknown');
    await page.getByText(t('common.notFound.title')).waitFor();
    await captureScreen('not-found');
  },
);
