import type { EventTiming } from '../records/event';
import { buildEvent } from '../testing/builders';

import { buildAllDayTiming, buildTimedTiming } from './event-timing';
import { findOverlappingEvents } from './overlap';

function buildTimes(start: string, end: string): EventTiming {
  return buildTimedTiming(`2027-03-11T${start}:00.000Z`, `2027-03-11T${end}:00.000Z`);
}

function buildDates(startDate: string, endDate: string): EventTiming {
  return buildAllDayTiming({ startDate, endDate }, 'UTC');
}

function hasOverlap(timing: EventTiming, existingTiming: EventTiming): boolean {
  return findOverlappingEvents({ ...timing, id: 'new' }, [buildEvent(existingTiming)]).length > 0;
}

it.each([
  ['14:30', '15:30', true],
  ['13:00', '16:00', true],
  ['14:15', '14:15', true],
  ['13:00', '14:00', false],
  ['15:00', '16:00', false],
])('%s to %s overlaps 14:00 to 15:00: %s', (start, end, expected) => {
  expect(hasOverlap(buildTimes(start, end), buildTimes('14:00', '15:00'))).toBe(expected);
});

it.each([
  ['2027-03-12', true],
  ['2027-03-13', false],
])('all day on %s overlaps all of March 11 and 12: %s', (date, expected) => {
  expect(hasOverlap(buildDates(date, date), buildDates('2027-03-11', '2027-03-12'))).toBe(expected);
});

it('finds no overlap between a timed and an all-day event', () => {
  expect(hasOverlap(buildTimes('14:00', '15:00'), buildDates('2027-03-11', '2027-03-11'))).toBe(
    false,
  );
});

it('finds no overlap between an event and its saved version', () => {
  expect(findOverlappingEvents(buildEvent(), [buildEvent()])).toEqual([]);
});
