import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CalendarGrid } from '@/components/calendar/calendar-grid';
import { MonthLegend } from '@/components/calendar/month-legend';
import { SwipePager } from '@/components/calendar/swipe-pager';
import { TodayButton } from '@/components/calendar/today-button';
import { UpNextCard } from '@/components/calendar/up-next-card';
import { useAgenda } from '@/components/calendar/use-agenda';
import { useMonthYearStyle } from '@/components/calendar/use-month-year-style';
import { SyncBanner } from '@/components/sync/sync-banner';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useRecordParams } from '@/hooks/use-record-params';
import { useToday } from '@/hooks/use-today';
import {
  addLocalMonths,
  countMonthsBetween,
  type DateRange,
  getMonthRange,
} from '@core/scheduling/local-time';

export function MonthScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useDateFormatter();
  const monthYearStyle = useMonthYearStyle();
  const today = useToday();
  const { date: selectedDate = today } = useRecordParams();
  // Counted from the month of `selectedDate`.
  const [monthIndex, setMonthIndex] = useState(0);
  const todayIndex = countMonthsBetween(selectedDate, today);
  const getRange = (index: number): DateRange => getMonthRange(addLocalMonths(selectedDate, index));
  const { days, status, retry } = useAgenda(getRange(monthIndex));

  function renderMonth(index: number, isSwiping: boolean): ReactElement {
    return (
      <Card className="mx-gutter px-1.5 pb-2 pt-4">
        <CalendarGrid
          range={getRange(index)}
          days={days}
          selectedDate={selectedDate}
          isDisabled={isSwiping}
          onSelectDate={(date) => router.dismissTo({ pathname: '/calendar', params: { date } })}
        />
      </Card>
    );
  }

  const header = (
    <TabHeader title={formatter.formatDate(getRange(monthIndex).startDate, monthYearStyle)}>
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        onPress={() => setMonthIndex(monthIndex - 1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        onPress={() => setMonthIndex(monthIndex + 1)}
      />
    </TabHeader>
  );
  return (
    <>
      <Screen isTab header={header}>
        <SyncBanner />
        <View className="-mx-gutter">
          <SwipePager index={monthIndex} onIndexChange={setMonthIndex} renderPage={renderMonth} />
        </View>
        <MonthLegend status={status} onRetry={retry} />
        <UpNextCard />
      </Screen>
      {monthIndex !== todayIndex && <TodayButton onPress={() => setMonthIndex(todayIndex)} />}
    </>
  );
}
