import {
  buildEvent,
  buildReminder,
  TEST_NOW,
  TEST_TIME_ZONE,
  TEST_USER_ID,
} from '../testing/builders';

import {
  buildEventCreation,
  buildEventDeletion,
  buildEventRestoration,
  buildEventUpdate,
  getReminderFireAt,
} from './event-mutations';
import { buildAllDayTiming } from './event-timing';

const context = { userId: TEST_USER_ID, now: TEST_NOW, timeZone: TEST_TIME_ZONE };
const event = buildEvent({ reminderOffsetMin: 15, reminderId: 'event-1-reminder' });
const reminder = buildReminder({
  id: 'event-1-reminder',
  text: 'Dentist',
  fireAt: '2027-03-11T04:45:00.000Z',
  sourceEventId: 'event-1',
});

it("counts an all-day event's reminder back from 09:00", () => {
  const timing = buildAllDayTiming(
    { startDate: '2027-03-12', endDate: '2027-03-12' },
    TEST_TIME_ZONE,
  );

  expect(getReminderFireAt({ ...timing, reminderOffsetMin: 60 }, context)).toBe(
    '2027-03-11T23:00:00.000Z',
  );
});

describe('buildEventCreation', () => {
  it('links the event and its reminder', () => {
    expect(buildEventCreation('event-1', event, context)).toMatchObject([
      { record: { reminderId: 'event-1-reminder' } },
      {
        id: 'event-1-reminder',
        record: {
          sourceEventId: 'event-1',
          fireAt: '2027-03-11T04:45:00.000Z',
          status: 'scheduled',
        },
      },
    ]);
  });

  it.each([
    ['without an offset', { reminderOffsetMin: null }],
    ['when its time has passed', { start: '2027-03-10T01:10:00.000Z' }],
  ])('creates no reminder %s', (_condition, fields) => {
    expect(buildEventCreation('event-1', { ...event, ...fields }, context)).toMatchObject([
      { record: { reminderId: null } },
    ]);
  });
});

describe('buildEventUpdate', () => {
  it.each([
    [{ start: '2027-03-11T05:30:00.000Z' }, '2027-03-11T05:15:00.000Z'],
    [{ reminderOffsetMin: 60 }, '2027-03-11T04:00:00.000Z'],
  ] as const)('reschedules a sent reminder after %j', (changes, fireAt) => {
    const [, reminderMutation] = buildEventUpdate(
      { event, reminder: { ...reminder, status: 'sent' } },
      changes,
      context,
    );

    expect(reminderMutation).toMatchObject({
      id: 'event-1-reminder',
      record: { fireAt, status: 'scheduled' },
    });
  });

  it.each([{ reminderOffsetMin: null }, { start: '2027-03-09T05:00:00.000Z' }])(
    'cancels the reminder after %j',
    (changes) => {
      expect(buildEventUpdate({ event, reminder }, changes, context)).toMatchObject([
        { patch: { reminderId: null } },
        { patch: { status: 'cancelled' } },
      ]);
    },
  );

  it('renames the reminder without rescheduling it', () => {
    const [, reminderMutation] = buildEventUpdate({ event, reminder }, { title: 'Gym' }, context);

    expect(reminderMutation).toHaveProperty('patch', { text: 'Gym', searchTokens: ['gym'] });
  });

  it('writes nothing when nothing changed', () => {
    expect(
      buildEventUpdate(
        { event: { ...event, searchTokens: ['dentist'] }, reminder: null },
        { title: 'Dentist' },
        context,
      ),
    ).toEqual([]);
  });
});

it('cancels the reminder of a deleted event', () => {
  expect(buildEventDeletion({ event, reminder })).toMatchObject([
    { kind: 'delete', id: 'event-1' },
    { id: 'event-1-reminder', patch: { status: 'cancelled' } },
  ]);
});

it('restores a deleted event with its reminder', () => {
  expect(buildEventRestoration({ event, reminder })).toMatchObject([
    { record: { title: 'Dentist' } },
    { record: { status: 'scheduled' } },
  ]);
});
