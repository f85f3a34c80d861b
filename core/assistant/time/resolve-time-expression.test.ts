import { extractTimes } from './extract-times';
import { resolveTimeExpression } from './resolve-time-expression';
import type { ScheduleContext, TimeResolution } from './time-resolution';

// Wednesday, March 10, 10:00.
const CONTEXT = { now: '2027-03-10T10:00:00.000Z', timeZone: 'UTC', kind: 'event' } as const;
const HANGUL = /[가-힣]/;

function resolveText(text: string, overrides: Partial<ScheduleContext> = {}): TimeResolution {
  const [phrase] = extractTimes(text, HANGUL.test(text) ? 'ko' : 'en');
  return resolveTimeExpression(phrase?.expression, { ...CONTEXT, subject: text, ...overrides });
}

describe('the next occurrence', () => {
  it.each([
    ['Wednesday at 2pm', '2027-03-10T14:00:00.000Z'],
    ['Wednesday at 9am', '2027-03-17T09:00:00.000Z'],
    ['on the 10th at 2pm', '2027-03-10T14:00:00.000Z'],
    ['on the 10th at 9am', '2027-04-10T09:00:00.000Z'],
    ['at 10am', '2027-03-11T10:00:00.000Z'],
    ['next Monday at 2pm', '2027-03-15T14:00:00.000Z'],
    ['Friday next week at 2pm', '2027-03-19T14:00:00.000Z'],
    ['다음 주 일요일 오후 2시', '2027-03-21T14:00:00.000Z'],
  ])('starts "%s" at %s', (text, start) => {
    expect(resolveText(text)).toMatchObject({ timing: { start } });
  });

  it('keeps a past time whose date was said', () => {
    expect(resolveText('today at 7am')).toMatchObject({
      timing: { start: '2027-03-10T07:00:00.000Z' },
    });
  });

  it('skips a month that lacks the day', () => {
    const resolution = resolveText('on the 31st at 2pm', { now: '2027-04-02T10:00:00.000Z' });

    expect(resolution).toMatchObject({ timing: { start: '2027-05-31T14:00:00.000Z' } });
  });

  it('reports a date that does not exist', () => {
    expect(resolveText('February 30 at 2pm')).toEqual({ status: 'invalid' });
  });
});

describe('an hour without AM or PM', () => {
  it.each([
    ['dinner Friday at 7', '2027-03-12T19:00:00.000Z'],
    ['wake me Friday at 5', '2027-03-12T05:00:00.000Z'],
    ['lunch Friday at 11', '2027-03-12T11:00:00.000Z'],
    ['clinic Friday at 9', '2027-03-12T09:00:00.000Z'],
    ['금요일 7시 퇴근하고 운동', '2027-03-12T19:00:00.000Z'],
    ['tennis Friday at 5', '2027-03-12T17:00:00.000Z'],
    ['tennis at 8', '2027-03-10T20:00:00.000Z'],
    ['meeting today at 8', '2027-03-10T20:00:00.000Z'],
  ])('settles "%s" as %s', (text, start) => {
    expect(resolveText(text)).toMatchObject({ timing: { start } });
  });

  it.each([
    ['tennis Saturday at 8', '08:00', '20:00'],
    ['tennis at 11', '11:00', '23:00'],
    ['flight Friday at 5', '05:00', '17:00'],
    ['금요일 4시 기차', '04:00', '16:00'],
  ])('asks about "%s"', (text, amTime, pmTime) => {
    expect(resolveText(text)).toMatchObject({
      reason: 'meridiem',
      options: [{ time: amTime }, { time: pmTime }],
    });
  });

  it('asks about an alarm', () => {
    expect(resolveText('at 5', { kind: 'alarm' })).toMatchObject({ reason: 'meridiem' });
  });

  it('stays near the time of a moved record', () => {
    const resolution = resolveText('at 8', { defaultDate: '2027-03-12', defaultTime: '19:00' });

    expect(resolution).toMatchObject({ timing: { start: '2027-03-12T20:00:00.000Z' } });
  });
});

describe('an ambiguous date', () => {
  it("asks about next Friday while this week's is ahead", () => {
    expect(resolveText('next Friday at 2pm')).toMatchObject({
      reason: 'nextWeekday',
      options: [{ date: '2027-03-12' }, { date: '2027-03-19' }],
    });
  });

  it('asks about tomorrow at 03:59', () => {
    expect(resolveText('tomorrow at 2pm', { now: '2027-03-10T03:59:00.000Z' })).toMatchObject({
      reason: 'afterMidnight',
      options: [{ date: '2027-03-10' }, { date: '2027-03-11' }],
    });
  });

  it('accepts tomorrow at 04:00', () => {
    expect(resolveText('tomorrow at 2pm', { now: '2027-03-10T04:00:00.000Z' }).status).toBe(
      'resolved',
    );
  });

  it('asks for a day of the weekend', () => {
    expect(resolveText('hike this weekend at 9am')).toMatchObject({
      reason: 'missingDate',
      options: [{ date: '2027-03-13' }, { date: '2027-03-14' }],
    });
  });

  it('keeps the clock time in each option', () => {
    const expression = { clock: { hour: 2, minute: 0, meridiem: 'pm' } };

    expect(resolveText('next Friday at 2pm')).toMatchObject({
      options: [{ expression }, { expression }],
    });
  });
});

describe('no hour', () => {
  it('offers the likely hours of the part of the day, and all day', () => {
    expect(resolveText('Friday afternoon')).toMatchObject({
      reason: 'missingTime',
      options: [{ time: '14:00' }, { time: '15:00' }, { time: '16:00' }, { isAllDay: true }],
    });
  });

  it('offers a reminder only the times that are still ahead today', () => {
    expect(resolveText('today', { kind: 'reminder' })).toMatchObject({
      options: [{ time: '12:00' }, { time: '15:00' }, { time: '19:00' }],
    });
  });

  it('offers the next full hour when every likely time has passed', () => {
    const resolution = resolveText('tonight', {
      kind: 'reminder',
      now: '2027-03-10T23:10:00.000Z',
    });

    expect(resolution).toMatchObject({ options: [{ date: '2027-03-11', time: '00:00' }] });
  });

  it.each([
    ["Mina's birthday on April 9", '2027-04-09', '2027-04-09'],
    ['ski trip this weekend', '2027-03-13', '2027-03-14'],
    ['book fair from March 30 to April 2', '2027-03-30', '2027-04-02'],
    ['금요일부터 2박 3일 부산', '2027-03-12', '2027-03-14'],
  ])('makes "%s" all-day', (text, startDate, endDate) => {
    expect(resolveText(text)).toMatchObject({ timing: { allDay: true, startDate, endDate } });
  });

  it('asks for the time of a birthday party', () => {
    expect(resolveText('birthday party on April 9')).toMatchObject({ reason: 'missingTime' });
  });
});

describe('the end', () => {
  it.each([
    ['Friday at 2pm', '2027-03-12T15:00:00.000Z'],
    ['Friday from 2pm to 5', '2027-03-12T17:00:00.000Z'],
    ['Friday 10pm to 2am', '2027-03-13T02:00:00.000Z'],
    ['Friday 3pm to Sunday 11am', '2027-03-14T11:00:00.000Z'],
  ])('ends "%s" at %s', (text, end) => {
    expect(resolveText(text)).toMatchObject({ timing: { end } });
  });
});

describe('daylight saving', () => {
  // Saturday 08:00 in New York. The clocks go forward at 02:00 on Sunday.
  const newYork = { now: '2027-03-13T13:00:00.000Z', timeZone: 'America/New_York' };

  it.each([
    ['tomorrow at 8am', '2027-03-14T12:00:00.000Z'],
    ['in 24 hours', '2027-03-14T13:00:00.000Z'],
    ['tomorrow at 2:30am', '2027-03-14T07:30:00.000Z'],
  ])('starts "%s" at %s', (text, start) => {
    expect(resolveText(text, newYork)).toMatchObject({ timing: { start } });
  });
});
