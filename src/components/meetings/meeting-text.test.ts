import { i18n } from '@/i18n/i18n';
import { DateFormatter } from '@core/formatting/date-formatter';
import { buildMeeting } from '@core/testing/meeting-builders';

import { formatMeetingDuration, formatSharedMeeting } from './meeting-text';

const CONTEXT = {
  t: i18n.getFixedT('en'),
  formatter: new DateFormatter('en', 'Asia/Seoul', '2027-03-10'),
  timeZone: 'Asia/Seoul',
};

it.each([
  [40, 'en', '40 sec'],
  [2_880, 'en', '48 min'],
  [3_590, 'en', '1 h'],
  [4_320, 'en', '1 h 12 min'],
  [4_320, 'ko', '1시간 12분'],
])('formats %i seconds in %s as %s', (durationSec, language, expectedText) => {
  expect(formatMeetingDuration(i18n.getFixedT(language), durationSec)).toBe(expectedText);
});

it('shares only the sections that have content', () => {
  const meeting = buildMeeting({ title: 'Sync', summary: 'It moves.', todos: ['Test payments'] });

  expect(formatSharedMeeting(meeting, [], CONTEXT)).toBe(
    'Sync\nWed, Mar 10, 2027 · 10:00 AM · 1 min\n\nSummary\nIt moves.\n\nTo-dos\n- Test payments',
  );
});

it('shares the transcript with timestamps', () => {
  expect(
    formatSharedMeeting(buildMeeting(), [{ startSec: 3_723, text: 'Hello.' }], CONTEXT),
  ).toContain('Transcript\n[1:02:03] Hello.');
});
