import type { Language } from '@core/records/fields';
import type { Priority } from '@core/records/task';
import { addLocalDays, toInstant } from '@core/scheduling/local-time';
import { buildTask } from '@core/testing/builders';

import { seedRecords } from '../testing/test-user';

import type { SeedContext } from './seed-context';

/** `dueDay` and `doneDay` count days from today. */
type SampleTask = Record<Language, [title: string, notes?: string]> & {
  priority: Priority;
  dueDay?: number;
  doneDay?: number;
};

const SAMPLE_TASKS: SampleTask[] = [
  {
    priority: 'high',
    dueDay: -2,
    en: ['Renew passport', 'Bring two photos and the old passport.'],
    ko: ['여권 갱신', '사진 두 장이랑 예전 여권 챙기기.'],
  },
  { priority: 'high', dueDay: 0, en: ['Finish the report'], ko: ['보고서 마무리'] },
  { priority: 'medium', dueDay: 3, en: ['Buy a gift for Mom'], ko: ['엄마 선물 사기'] },
  { priority: 'medium', dueDay: 8, en: ['Book the Busan hotel'], ko: ['부산 숙소 예약'] },
  { priority: 'low', en: ['Repot the basil'], ko: ['바질 분갈이'] },
  { priority: 'high', dueDay: -1, doneDay: -1, en: ['Pay the gas bill'], ko: ['가스비 내기'] },
  { priority: 'medium', doneDay: -1, en: ['Book train tickets'], ko: ['기차표 예매'] },
  { priority: 'low', dueDay: -3, doneDay: -3, en: ['Return library books'], ko: ['책 반납'] },
  { priority: 'medium', doneDay: -6, en: ['Pick up the coat'], ko: ['코트 찾아오기'] },
];

export async function seedTasks({ user, language, timeZone, today }: SeedContext): Promise<void> {
  const getEvening = (day: number): string =>
    toInstant(addLocalDays(today, day), '18:00', timeZone);
  const tasks = SAMPLE_TASKS.map(({ priority, dueDay, doneDay, ...texts }, index) => {
    const [title, notes = null] = texts[language];
    return buildTask({
      id: `sample-task-${index}`,
      title,
      notes,
      priority,
      dueDate: dueDay === undefined ? null : addLocalDays(today, dueDay),
      createdAt: getEvening(-7),
      ...(doneDay !== undefined && { status: 'done', completedAt: getEvening(doneDay) }),
    });
  });
  await seedRecords(user, 'tasks', tasks);
}
