import { minutesInHour, secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import type { DateFormatter } from '@core/formatting/date-formatter';
import { formatElapsedTime } from '@core/formatting/elapsed-time';
import type { Meeting, TranscriptLine } from '@core/records/meeting';
import { toLocalDate } from '@core/scheduling/local-time';

const LIST_FIELDS = ['keyPoints', 'decisions', 'todos'] as const;

export function getMeetingTitle(t: TFunction, meeting: Meeting): string {
  return meeting.title || t('meetings.untitled');
}

/** "40 sec", "48 min", "1 h 12 min". */
export function formatMeetingDuration(t: TFunction, durationSec: number): string {
  if (durationSec < secondsInMinute)
    return t('meetings.duration.seconds', { seconds: durationSec });
  const totalMinutes = Math.round(durationSec / secondsInMinute);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return t('meetings.duration.minutes', { minutes });
  return minutes === 0
    ? t('meetings.duration.hours', { hours })
    : t('meetings.duration.hoursMinutes', { hours, minutes });
}

/** The notes as plain text, without empty sections. Its date is absolute, since it is read later. */
export function formatSharedMeeting(
  meeting: Meeting,
  transcript: TranscriptLine[],
  { t, formatter, timeZone }: { t: TFunction; formatter: DateFormatter; timeZone: string },
): string {
  const details = [
    formatter.formatDate(toLocalDate(meeting.startedAt, timeZone), 'shortWithYear'),
    formatter.formatTime(meeting.startedAt),
    formatMeetingDuration(t, meeting.durationSec),
  ];
  const sections = [
    { heading: getMeetingTitle(t, meeting), lines: [details.join(' · ')] },
    { heading: t('meetings.tabs.summary.label'), lines: meeting.summary ? [meeting.summary] : [] },
    ...LIST_FIELDS.map((field) => ({
      heading: t(`meetings.tabs.${field}.label`),
      lines: meeting[field].map((item) => `- ${item}`),
    })),
    {
      heading: t('meetings.tabs.transcript.label'),
      lines: transcript.map(({ startSec, text }) => `[${formatElapsedTime(startSec)}] ${text}`),
    },
  ];
  return sections
    .filter(({ lines }) => lines.length > 0)
    .map(({ heading, lines }) => [heading, ...lines].join('\n'))
    .join('\n\n');
}
