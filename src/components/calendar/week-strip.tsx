import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useToday } from '@/hooks/use-today';
import type { LocalDate } from '@core/records/fields';
import {
  addLocalDays,
  countDaysBetween,
  getWeekRange,
  getWeekStart,
} from '@core/scheduling/local-time';

import { CalendarGrid, type CalendarGridProps } from './calendar-grid';
import { SwipePager } from './swipe-pager';
import { useAgenda } from './use-agenda';

function WeekPage(props: Omit<CalendarGridProps, 'days'>): ReactElement {
  const { days } = useAgenda(props.range);
  return (
    <View className="px-3.5 pb-1">
      <CalendarGrid {...props} days={days} />
    </View>
  );
}

type WeekStripProps = Pick<CalendarGridProps, 'selectedDate' | 'onSelectDate'>;

/** A swipe selects the same weekday in the adjacent week. */
export function WeekStrip({ selectedDate, onSelectDate }: WeekStripProps): ReactElement {
  const today = useToday();
  const selectedIndex =
    countDaysBetween(getWeekStart(today), getWeekStart(selectedDate)) / daysInWeek;

  function getPageDate(index: number): LocalDate {
    return addLocalDays(selectedDate, (index - selectedIndex) * daysInWeek);
  }

  return (
    <SwipePager
      index={selectedIndex}
      onIndexChange={(index) => onSelectDate(getPageDate(index))}
      renderPage={(index, isSwiping) => (
        <WeekPage
          range={getWeekRange(getPageDate(index))}
          selectedDate={selectedDate}
          isDisabled={isSwiping}
          onSelectDate={onSelectDate}
        />
      )}
    />
  );
}
