import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useProfile } from '@/hooks/use-profile';
import type { CalendarEvent } from '@core/records/event';
import type { LocalDate } from '@core/records/fields';
import { getEventDateRange } from '@core/scheduling/event-timing';
import { countDaysBetween } from '@core/scheduling/local-time';

/** The time column's two lines, for the part of `event` that falls on `date`. */
function useTimeLines(event: CalendarEvent, date: LocalDate): [string, string?] {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const { startDate, endDate } = getEventDateRange(event, useProfile().timeZone);

  if (startDate === endDate) {
    return event.allDay
      ? [t('common.allDay')]
      : [formatter.formatTime(event.start), formatter.formatTime(event.end)];
  }
  const dayOfEvent = t('calendar.dayOfEvent', {
    dayNumber: countDaysBetween(startDate, date) + 1,
    dayCount: countDaysBetween(startDate, endDate) + 1,
  });
  if (!event.allDay && date === startDate) return [formatter.formatTime(event.start), dayOfEvent];
  if (!event.allDay && date === endDate)
    return [t('calendar.editor.ends'), formatter.formatTime(event.end)];
  return [t('common.allDay'), dayOfEvent];
}

interface EventSummaryProps {
  event: CalendarEvent;
  date: LocalDate;
  subtitle: string | null;
  accessory?: ReactNode;
}

export function EventSummary({
  event,
  date,
  subtitle,
  accessory,
}: EventSummaryProps): ReactElement {
  const [firstLine, secondLine] = useTimeLines(event, date);
  return (
    <View className="min-h-control flex-row items-center gap-3 px-4 py-3">
      <View className="min-w-[70px]">
        <AppText variant="action">{firstLine}</AppText>
        {secondLine ? (
          <AppText variant="caption" color="textMuted">
            {secondLine}
          </AppText>
        ) : null}
      </View>
      <View className="w-[3px] self-stretch rounded-full bg-event" />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <View className="min-w-28 flex-1">
          <AppText variant="bodyStrong" numberOfLines={2}>
            {event.title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {accessory}
      </View>
    </View>
  );
}
