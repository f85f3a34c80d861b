import { buildAllDayTiming } from '../../scheduling/event-timing';
import { buildEvent, buildProfile, buildReminder, TEST_NOW } from '../../testing/builders';
import type { Intent, IntentOf } from '../intent';
import type { TimeExpression } from '../time/time-expression';

import type { Outcome } from './outcome';
import { planActions } from './plan-actions';
import { buildEmptyContext, type PlanContext } from './plan-context';
import { toRecordRef, type TypedRecord } from './typed-record';

const AT_2_PM: TimeExpression = { clock: { hour: 2, minute: 0, meridiem: 'pm' } };
const YESTERDAY: TimeExpression = { date: { kind: 'relative', unit: 'day', offset: -1 } };

function planOutcomes(intents: Intent[], overrides: Partial<PlanContext> = {}): Outcome[] {
  const context = buildEmptyContext({ text: 'transcript', profile: buildProfile(), now: TEST_NOW });
  return planActions(intents, { ...context, ...overrides }).outcomes;
}

function planFollowUp(
  subject: TypedRecord,
  values: Partial<IntentOf<'update'>>,
  overrides: Partial<PlanContext> = {},
): Outcome[] {
  return planOutcomes([{ kind: 'update', target: { keywords: [] }, ...values }], {
    records: [subject],
    discussedRefs: [toRecordRef(subject)],
    ...overrides,
  });
}

describe('a new event', () => {
  it.each([
    [60, 15],
    [10, 5],
    [3, null],
  ])('in %d minutes gets the reminder offset %s', (offsetMin, reminderOffsetMin) => {
    const outcomes = planOutcomes([{ kind: 'createEvent', title: 'Call', time: { offsetMin } }]);

    expect(outcomes).toMatchObject([{ subject: { record: { reminderOffsetMin } } }]);
  });

  it('gets the nearest supported reminder offset, and says so', () => {
    const outcomes = planOutcomes([
      { kind: 'createEvent', title: 'Call', time: AT_2_PM, reminderOffsetMin: 25 },
    ]);

    expect(outcomes).toMatchObject([
      { isReminderAdjusted: true, subject: { record: { reminderOffsetMin: 30 } } },
    ]);
  });

  it('falls on contextDate when no date was said', () => {
    const outcomes = planOutcomes([{ kind: 'createEvent', title: 'Call', time: AT_2_PM }], {
      contextDate: '2027-03-20',
    });

    expect(outcomes).toMatchObject([
      { subject: { record: { start: '2027-03-20T05:00:00.000Z' } } },
    ]);
  });

  it('has its title cut to 200 units without splitting an emoji', () => {
    const outcomes = planOutcomes([
      { kind: 'createEvent', title: `${'a'.repeat(199)}🎂`, time: AT_2_PM },
    ]);

    expect(outcomes).toMatchObject([{ subject: { record: { title: 'a'.repeat(199) } } }]);
  });

  it('conflicts with an earlier event of the same utterance', () => {
    const outcomes = planOutcomes([
      { kind: 'createEvent', title: 'Call', time: AT_2_PM },
      { kind: 'createEvent', title: 'Gym', time: AT_2_PM },
    ]);

    expect(outcomes).toMatchObject([{ conflicts: [] }, { conflicts: [{ title: 'Call' }] }]);
  });
});

describe('a new reminder', () => {
  const IN_10_MINUTES: Intent = {
    kind: 'createReminder',
    title: 'Stretch',
    time: { offsetMin: 10 },
  };

  it('counts from sentAt on a retry', () => {
    const outcomes = planOutcomes([IN_10_MINUTES], { now: '2027-03-10T01:05:00.000Z' });

    expect(outcomes).toMatchObject([
      { subject: { record: { fireAt: '2027-03-10T01:10:00.000Z' } } },
    ]);
  });

  it('is rejected when its time has passed on the server clock', () => {
    expect(planOutcomes([IN_10_MINUTES], { now: '2027-03-10T01:11:00.000Z' })).toEqual([
      { kind: 'rejection', reason: 'timePassed' },
    ]);
  });

  it('counts back from the stored event that it names', () => {
    const records: TypedRecord[] = [
      { type: 'event', record: buildEvent({ searchTokens: ['dentist'] }) },
    ];

    const outcomes = planOutcomes([{ kind: 'createReminder', title: 'Dentist', leadMin: 120 }], {
      records,
    });

    expect(outcomes).toMatchObject([
      { subject: { record: { fireAt: '2027-03-11T03:00:00.000Z' } } },
    ]);
  });

  it('names an untitled alarm in the user’s language', () => {
    const outcomes = planOutcomes(
      [{ kind: 'createReminder', title: '', isAlarm: true, time: AT_2_PM }],
      { language: 'ko' },
    );

    expect(outcomes).toMatchObject([{ subject: { record: { text: '알람' } } }]);
  });
});

describe('a new diary entry', () => {
  it.each([
    ['its words', YESTERDAY, '2027-03-01', '2027-03-09'],
    ['contextDate', null, '2027-03-01', '2027-03-01'],
    ['today', null, null, '2027-03-10'],
  ])('is dated by %s', (_description, time, contextDate, date) => {
    const outcomes = planOutcomes(
      [{ kind: 'createDiaryEntry', polishedText: 'A calm day.', time }],
      { contextDate },
    );

    expect(outcomes).toMatchObject([{ subject: { record: { date } } }]);
  });
});

describe('an update', () => {
  it('keeps the length of a moved all-day event', () => {
    const record = buildEvent(
      buildAllDayTiming({ startDate: '2027-03-12', endDate: '2027-03-14' }, 'Asia/Seoul'),
    );

    const outcomes = planFollowUp(
      { type: 'event', record },
      { time: { date: { kind: 'calendar', day: 19 } } },
    );

    expect(outcomes).toMatchObject([
      { subject: { record: { allDay: true, startDate: '2027-03-19', endDate: '2027-03-21' } } },
    ]);
  });

  it('keeps the wall-clock time when a shift by a day crosses a daylight saving change', () => {
    const record = buildEvent({
      start: '2027-03-13T14:00:00.000Z',
      end: '2027-03-13T15:00:00.000Z',
    });

    const outcomes = planFollowUp(
      { type: 'event', record },
      { shiftMin: 1_440 },
      { timeZone: 'America/New_York' },
    );

    expect(outcomes).toMatchObject([
      { subject: { record: { start: '2027-03-14T13:00:00.000Z' } } },
    ]);
  });

  it('postpones a reminder that has fired from now', () => {
    const record = buildReminder({ fireAt: '2027-03-10T00:00:00.000Z', status: 'sent' });

    const outcomes = planFollowUp({ type: 'reminder', record }, { shiftMin: 10 });

    expect(outcomes).toMatchObject([
      { subject: { record: { fireAt: '2027-03-10T01:10:00.000Z', status: 'scheduled' } } },
    ]);
  });

  it('is rejected when it changes nothing', () => {
    expect(planFollowUp({ type: 'event', record: buildEvent() }, { title: 'Dentist' })).toEqual([
      { kind: 'rejection', reason: 'noChange' },
    ]);
  });

  it('reports no conflict when two events swap times', () => {
    const records: TypedRecord[] = [
      { type: 'event', record: buildEvent({ id: 'first' }) },
      {
        type: 'event',
        record: buildEvent({
          id: 'second',
          start: '2027-03-11T06:00:00.000Z',
          end: '2027-03-11T07:00:00.000Z',
        }),
      },
    ];

    const outcomes = planOutcomes(
      [
        { kind: 'update', target: { recordId: 'first', keywords: [] }, shiftMin: 60 },
        { kind: 'update', target: { recordId: 'second', keywords: [] }, shiftMin: -60 },
      ],
      { records, offeredRefs: records.map(toRecordRef) },
    );

    expect(outcomes).toMatchObject([{ conflicts: [] }, { conflicts: [] }]);
  });
});

it('plans only as many images as remain today', () => {
  const outcomes = planOutcomes(
    [
      { kind: 'image', prompt: 'a cat' },
      { kind: 'image', prompt: 'a dog' },
    ],
    { remainingImageCount: 1 },
  );

  expect(outcomes).toMatchObject([{ kind: 'image' }, { kind: 'rejection', reason: 'imageLimit' }]);
});
