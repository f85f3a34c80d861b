import { buildEvent, TEST_TIME_ZONE } from '../testing/builders';

import {
  buildNewEventFormValues,
  eventFormSchema,
  getEditedEventFields,
  getEndForStart,
  toEventFields,
  toEventFormValues,
} from './event-form';

// Dentist on 2027-03-11, 14:00 to 15:00.
const values = toEventFormValues(buildEvent(), TEST_TIME_ZONE);

describe('eventFormSchema', () => {
  it.each([
    { endTime: '14:00' },
    { endDate: '2027-03-12', endTime: '01:00' },
    { allDay: true, endTime: '01:00' },
    { title: 'a'.repeat(200) },
  ])('accepts %j', (changes) => {
    expect(eventFormSchema.safeParse({ ...values, ...changes }).success).toBe(true);
  });

  it.each([
    ['title', { title: '   ' }],
    ['title', { title: 'a'.repeat(201) }],
    ['endDate', { endTime: '13:59' }],
    ['endDate', { allDay: true, endDate: '2027-03-10' }],
  ])('reports %s for %j', (field, changes) => {
    expect(eventFormSchema.safeParse({ ...values, ...changes }).error?.issues).toMatchObject([
      { path: [field] },
    ]);
  });
});

it.each([
  ['today at 10:24', '2027-03-10', '2027-03-10T01:24:00.000Z', '11:00', '12:00'],
  ['today at 10:50', '2027-03-10', '2027-03-10T01:50:00.000Z', '12:00', '13:00'],
  ['for another day', '2027-03-20', '2027-03-10T01:24:00.000Z', '09:00', '10:00'],
])('suggests the times of an event created %s', (_when, date, now, startTime, endTime) => {
  expect(buildNewEventFormValues(date, now, TEST_TIME_ZONE)).toMatchObject({
    startDate: date,
    startTime,
    endTime,
  });
});

it('keeps the duration when the start moves', () => {
  expect(getEndForStart(values, '2027-03-31', '23:30')).toEqual({
    endDate: '2027-04-01',
    endTime: '00:30',
  });
});

it('shows the last day of an all-day event as its end', () => {
  const fields = toEventFields({ ...values, allDay: true, endDate: '2027-03-12' }, TEST_TIME_ZONE);

  expect(toEventFormValues(fields, 'America/New_York')).toMatchObject({
    startDate: '2027-03-11',
    endDate: '2027-03-12',
  });
});

it('never ends before a start that daylight saving moved', () => {
  const times = {
    startDate: '2027-03-14',
    startTime: '02:30',
    endDate: '2027-03-14',
    endTime: '03:00',
  };

  expect(toEventFields({ ...values, ...times }, 'America/New_York')).toMatchObject({
    start: '2027-03-14T07:30:00.000Z',
    end: '2027-03-14T07:30:00.000Z',
  });
});

describe('getEditedEventFields', () => {
  it('omits the fields that the user left alone', () => {
    expect(getEditedEventFields(values, { ...values, title: 'Gym' }, TEST_TIME_ZONE)).toEqual({
      title: 'Gym',
    });
  });

  it('stores a cleared location as null', () => {
    expect(getEditedEventFields({ ...values, location: 'Room 4' }, values, TEST_TIME_ZONE)).toEqual(
      { location: null },
    );
  });
});
