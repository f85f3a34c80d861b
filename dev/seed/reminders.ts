import type { Language, LocalTime } from '@core/records/fields';
import { addLocalDays, toInstant } from '@core/scheduling/local-time';
import { buildReminder } from '@core/testing/builders';

import { seedRecords } from '../testing/test-user';

import type { SeedContext } from './seed-context';

/** `day` counts from today. */
type SampleReminder = Record<Language, string> & { day: number; time: LocalTime; isDone?: boolean };

const SAMPLE_REMINDERS: SampleReminder[] = [
  { day: -2, time: '20:00', isDone: true, en: 'Take out the recycling', ko: '분리수거 내놓기' },
  { day: -1, time: '08:30', isDone: true, en: 'Take an umbrella', ko: '우산 챙기기' },
  { day: -1, time: '18:30', en: 'Pick up the parcel', ko: '택배 찾기' },
  { day: 0, time: '21:30', en: 'Water the plants', ko: '화분에 물 주기' },
  { day: 1, time: '08:00', en: 'Take vitamins', ko: '비타민 먹기' },
  { day: 1, time: '21:00', en: 'Fast before the check-up', ko: '검진 전 금식 시작' },
];

export async function seedReminders({
  user,
  language,
  timeZone,
  today,
  now,
}: SeedContext): Promise<void> {
  const reminders = SAMPLE_REMINDERS.map((sample, index) => {
    const fireAt = toInstant(addLocalDays(today, sample.day), sample.time, timeZone);
    const activeStatus = fireAt > now ? 'scheduled' : 'sent';
    return buildReminder({
      id: `sample-reminder-${index}`,
      text: sample[language],
      fireAt,
      status: sample.isDone ? 'done' : activeStatus,
      createdAt: now,
    });
  });
  await seedRecords(user, 'reminders', reminders);
}
