import { createDemoUser } from '../../dev/seed/seed-accounts';
import { sendChatMessage } from '../../dev/testing/send-chat-message';
import { openApp } from '../support/app';
import { defineScreenshots } from '../support/screenshots';

const SCENES = [
  { name: 'agenda', en: 'What do I have next week?', ko: '다음 주 일정 알려줘' },
  { name: 'mood', en: 'How was my mood this month?', ko: '이번 달 기분 어땠어?' },
  { name: 'which-record', en: 'Cancel Busan', ko: '부산 취소해줘' },
  { name: 'bulk-deletion', en: 'Delete all my reminders', ko: '알림 전부 삭제해줘' },
];

defineScreenshots('assistant replies', async ({ page, language, captureScreen }) => {
  const user = await createDemoUser(language);
  await openApp(page, user);

  for (const scene of SCENES) {
    const { reply } = await sendChatMessage(user, scene[language], {
      now: new Date().toISOString(),
    });
    await page.getByText(reply.text).waitFor();
    await captureScreen(`assistant-${scene.name}`, { isMain: scene.name === 'which-record' });
  }
});
