import type { EventTiming, ReminderOffsetMin } from '@core/records/event';
import type { Language, LocalTime } from '@core/records/fields';
import { buildEventCreation } from '@core/scheduling/event-mutations';
import { buildAllDayTiming, buildTimedTiming } from '@core/scheduling/event-timing';
import { addInstantMinutes, addLocalDays, toInstant } from '@core/scheduling/local-time';

import type { SeedContext } from './seed-context';

type SampleEvent = Record<Language, [title: string, location?: string]> & {
  /** Days from today. */
  day: number;
  reminder?: ReminderOffsetMin;
} & ({ time: [start: LocalTime, durationMin: number] } | { dayCount: number });

const SAMPLE_EVENTS: SampleEvent[] = [
  { day: -19, time: ['19:30', 60], en: ['Yoga'], ko: ['요가'] },
  { day: -15, time: ['11:00', 60], en: ['Haircut'], ko: ['미용실'] },
  { day: -12, time: ['19:30', 60], en: ['Yoga'], ko: ['요가'] },
  { day: -8, time: ['12:00', 90], en: ['Lunch with Dad'], ko: ['아빠랑 점심'] },
  { day: -5, time: ['19:30', 60], en: ['Yoga'], ko: ['요가'] },
  { day: -3, time: ['15:00', 120], en: ['Book club', 'Library'], ko: ['독서 모임', '도서관'] },
  { day: -1, time: ['14:00', 60], en: ['Launch planning'], ko: ['출시 계획 회의'] },
  { day: 0, time: ['11:00', 60], en: ['Design review', 'Room 4'], ko: ['디자인 리뷰', '4회의실'] },
  {
    day: 0,
    time: ['19:00', 90],
    en: ['Dinner with Jisoo', 'Seongsu'],
    ko: ['지수랑 저녁', '성수'],
  },
  { day: 2, time: ['09:30', 60], reminder: 30, en: ['Health check-up'], ko: ['건강검진'] },
  { day: 2, time: ['19:30', 60], en: ['Yoga'], ko: ['요가'] },
  { day: 5, dayCount: 1, reminder: 15, en: ['Mom’s birthday'], ko: ['엄마 생신'] },
  { day: 7, time: ['22:30', 150], en: ['Late-night film', 'Yongsan'], ko: ['심야 영화', '용산'] },
  { day: 10, dayCount: 3, en: ['Trip to Busan', 'Haeundae'], ko: ['부산 여행', '해운대'] },
  { day: 10, time: ['08:00', 160], reminder: 60, en: ['Train to Busan'], ko: ['부산행 KTX'] },
  { day: 15, time: ['10:00', 90], en: ['Quarterly review'], ko: ['분기 리뷰'] },
  { day: 21, time: ['13:00', 120], en: ['Hana’s wedding', 'Gangnam'], ko: ['하나 결혼식', '강남'] },
];

function buildSampleTiming(sample: SampleEvent, { today, timeZone }: SeedContext): EventTiming {
  const startDate = addLocalDays(today, sample.day);
  if ('dayCount' in sample) {
    return buildAllDayTiming(
      { startDate, endDate: addLocalDays(startDate, sample.dayCount - 1) },
      timeZone,
    );
  }
  const [startTime, durationMin] = sample.time;
  const start = toInstant(startDate, startTime, timeZone);
  return buildTimedTiming(start, addInstantMinutes(start, durationMin));
}

export async function seedEvents(context: SeedContext): Promise<void> {
  const { user, language, now, timeZone } = context;
  const mutations = SAMPLE_EVENTS.flatMap((sample, index) => {
    const [title, location = null] = sample[language];
    const fields = {
      ...buildSampleTiming(sample, context),
      title,
      location,
      notes: null,
      reminderOffsetMin: sample.reminder ?? null,
    };
    return buildEventCreation(`sample-event-${index}`, fields, {
      userId: user.userId,
      now,
      timeZone,
    });
  });
  await user.repository.commitMutations(mutations);
}
