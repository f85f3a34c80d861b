import { buildEventsInRangeQuery } from '../queries/calendar';
import { evaluateQuery } from '../records/evaluate-query';
import type { EventTiming } from '../records/event';
import { buildDiaryEntry, buildEvent, buildReminder, buildTask } from '../testing/builders';

import { type Agenda, listAgendaKinds, splitAgendaByDay } from './agenda';
import { buildAllDayTiming, buildTimedTiming } from './event-timing';
import { listDates } from './local-time';

const EMPTY_AGENDA: Agenda = { events: [], diaryEntries: [], tasks: [], reminders: [] };

function getDay(agenda: Partial<Agenda>, date: string, timeZone = 'Asia/Seoul') {
  return splitAgendaByDay(
    { ...EMPTY_AGENDA, ...agenda },
    { startDate: date, endDate: date },
    timeZone,
  )[0];
}

/** The days of March 2027 whose own query and agenda show the event. */
function listVisibleDays(timing: EventTiming, timeZone: string): number[] {
  return listDates({ startDate: '2027-03-01', endDate: '2027-03-31' })
    .filter((date) => {
      const query = buildEventsInRangeQuery({ startDate: date, endDate: date }, timeZone);
      return (
        getDay({ events: evaluateQuery([buildEvent(timing)], query) }, date, timeZone).events
          .length > 0
      );
    })
    .map((date) => Number(date.slice(-2)));
}

describe('a timed event', () => {
  it.each([
    ['within one day', '2027-03-11T05:00:00.000Z', '2027-03-11T06:00:00.000Z', [11]],
    ['overnight', '2027-03-11T13:00:00.000Z', '2027-03-11T21:00:00.000Z', [11, 12]],
    [
      'over five days',
      '2027-03-11T05:00:00.000Z',
      '2027-03-15T05:00:00.000Z',
      [11, 12, 13, 14, 15],
    ],
    ['ending at midnight', '2027-03-11T13:00:00.000Z', '2027-03-11T15:00:00.000Z', [11]],
    ['of no duration at midnight', '2027-03-11T15:00:00.000Z', '2027-03-11T15:00:00.000Z', [12]],
  ])('%s shows on each day that it touches', (_name, start, end, expected) => {
    expect(listVisibleDays(buildTimedTiming(start, end), 'Asia/Seoul')).toEqual(expected);
  });

  it.each([
    ['23:30 before the change', '2027-03-14T04:30:00.000Z', [13]],
    ['23:30 after the change', '2027-03-15T03:30:00.000Z', [14]],
    ['00:30 after the change', '2027-03-15T04:30:00.000Z', [15]],
  ])('at %s to daylight saving shows on its local day', (_name, start, expected) => {
    expect(listVisibleDays(buildTimedTiming(start, start), 'America/New_York')).toEqual(expected);
  });

  it('moves to its new local day after a zone change', () => {
    const seoulMorning = buildTimedTiming('2027-03-11T00:00:00.000Z', '2027-03-11T01:00:00.000Z');

    expect(listVisibleDays(seoulMorning, 'America/Los_Angeles')).toEqual([10]);
  });
});

it.each([
  ['Asia/Seoul', 'Asia/Seoul'],
  ['Asia/Seoul', 'America/Los_Angeles'],
  ['Pacific/Kiritimati', 'Pacific/Pago_Pago'],
  ['Pacific/Pago_Pago', 'Pacific/Kiritimati'],
])('keeps the dates of an all-day event made in %s and viewed in %s', (createdIn, viewedIn) => {
  const timing = buildAllDayTiming({ startDate: '2027-03-11', endDate: '2027-03-12' }, createdIn);

  expect(listVisibleDays(timing, viewedIn)).toEqual([11, 12]);
});

it('lists all-day events first, then events by start', () => {
  const events = [
    buildEvent({ id: 'afternoon' }),
    buildEvent({ id: 'overnight', start: '2027-03-10T13:00:00.000Z' }),
    buildEvent({
      id: 'all-day',
      ...buildAllDayTiming({ startDate: '2027-03-11', endDate: '2027-03-11' }, 'Asia/Seoul'),
    }),
  ];

  expect(getDay({ events }, '2027-03-11').events.map(({ id }) => id)).toEqual([
    'all-day',
    'overnight',
    'afternoon',
  ]);
});

it.each([
  ['2027-03-10', ['diary', 'reminder']],
  ['2027-03-11', ['event', 'task']],
  ['2027-03-12', []],
])('finds the kinds of record on %s', (date, expected) => {
  const agenda = {
    events: [buildEvent()],
    diaryEntries: [buildDiaryEntry()],
    tasks: [buildTask({ dueDate: '2027-03-11' })],
    reminders: [buildReminder()],
  };

  expect(listAgendaKinds(getDay(agenda, date))).toEqual(expected);
});

it('omits a cancelled reminder', () => {
  expect(
    getDay({ reminders: [buildReminder({ status: 'cancelled' })] }, '2027-03-10').reminders,
  ).toEqual([]);
});
