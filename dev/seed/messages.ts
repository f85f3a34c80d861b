import { DateFormatter } from '@core/formatting/date-formatter';
import type { Language } from '@core/records/fields';
import { addInstantMinutes, addLocalDays, toInstant } from '@core/scheduling/local-time';

import { sendChatMessage } from '../testing/send-chat-message';

import type { SeedContext } from './seed-context';

/** Sends the messages through the chat handler, so their cards have real records and a working Undo. */
export async function seedMessages({
  user,
  language,
  timeZone,
  now,
  today,
}: SeedContext): Promise<void> {
  const lastEvening = toInstant(addLocalDays(today, -1), '21:10', timeZone);
  const classDay = new DateFormatter(language, timeZone, today).formatDate(
    addLocalDays(today, 4),
    'monthDay',
  );
  const script: ({ now: string } & Record<Language, string>)[] = [
    {
      now: lastEvening,
      en: 'Today I made pumpkin soup after work and it turned out great',
      ko: '오늘 퇴근하고 단호박 수프를 끓였는데 맛있어서 뿌듯했어',
    },
    {
      now: addInstantMinutes(now, -4),
      en: 'When was my last haircut?',
      ko: '미용실 마지막으로 간 게 언제였지?',
    },
    {
      now: addInstantMinutes(now, -2),
      en: `Pottery class on ${classDay} at 7pm`,
      ko: `${classDay} 저녁 7시에 도예 수업`,
    },
  ];
  for (const line of script) await sendChatMessage(user, line[language], { now: line.now });
}
