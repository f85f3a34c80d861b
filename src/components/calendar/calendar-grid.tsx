import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useToday } from '@/hooks/use-today';
import type { LocalDate } from '@core/records/fields';
import { type DayAgenda, listAgendaKinds } from '@core/scheduling/agenda';
import { type DateRange, getWeekRange, getWeekStart, listDates } from '@core/scheduling/local-time';

import { DayCell } from './day-cell';

export interface CalendarGridProps {
  range: DateRange;
  /** A day without an agenda has no dots. */
  days: DayAgenda[];
  selectedDate: LocalDate;
  isDisabled: boolean;
  onSelectDate: (date: LocalDate) => void;
}

/** The weekday names above one row of days for each week of `range`. */
export function CalendarGrid({
  range,
  days,
  selectedDate,
  isDisabled,
  onSelectDate,
}: CalendarGridProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const today = useToday();
  const weekStarts = [...new Set(listDates(range).map(getWeekStart))];

  function renderDay(date: LocalDate): ReactElement {
    if (date < range.startDate || date > range.endDate)
      return <View key={date} className="flex-1" />;
    const kinds = days.filter((day) => day.date === date).flatMap(listAgendaKinds);
    const label = [
      formatter.formatDate(date, 'long'),
      ...kinds.map((kind) => t(`calendar.kinds.${kind}`)),
    ].join(', ');
    return (
      <DayCell
        key={date}
        date={date}
        label={label}
        kinds={kinds}
        isSelected={date === selectedDate}
        isToday={date === today}
        isDisabled={isDisabled}
        onSelect={onSelectDate}
      />
    );
  }

  return (
    <>
      <View aria-hidden className="flex-row">
        {listDates(getWeekRange(range.startDate)).map((date) => (
          <AppText
            key={date}
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            adjustsFontSizeToFit
            className="flex-1 text-center"
          >
            {formatter.formatDate(date, 'weekday')}
          </AppText>
        ))}
      </View>
      {weekStarts.map((weekStart) => (
        <View key={weekStart} className="flex-row">
          {listDates(getWeekRange(weekStart)).map(renderDay)}
        </View>
      ))}
    </>
  );
}
