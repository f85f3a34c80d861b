import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DayHeader } from '@/components/calendar/day-header';
import { DaySections } from '@/components/calendar/day-sections';
import { TodayButton } from '@/components/calendar/today-button';
import { useAgenda } from '@/components/calendar/use-agenda';
import { WeekStrip } from '@/components/calendar/week-strip';
import { ListFooter } from '@/components/lists/list-footer';
import { SyncBanner } from '@/components/sync/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useOpenMic } from '@/hooks/use-open-mic';
import { useProfile } from '@/hooks/use-profile';
import { useRecordParams } from '@/hooks/use-record-params';
import { useToday } from '@/hooks/use-today';
import type { LocalDate } from '@core/records/fields';
import { listAgendaKinds } from '@core/scheduling/agenda';
import { getWeekRange } from '@core/scheduling/local-time';

export function DayScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const openMic = useOpenMic();
  const { assistantName } = useProfile();
  const today = useToday();
  const { date = today } = useRecordParams();
  // The week strip subscribes to the same range, so selecting another of its days reads nothing.
  const { days, status, retry } = useAgenda(getWeekRange(date));
  const dayWithRecords = days.find((day) => day.date === date && listAgendaKinds(day).length > 0);

  // Without a date parameter, the screen follows today past midnight.
  function showDate(selectedDate: LocalDate): void {
    router.setParams({ date: selectedDate === today ? undefined : selectedDate });
  }

  const header = (
    <>
      <DayHeader date={date} />
      <WeekStrip selectedDate={date} onSelectDate={showDate} />
    </>
  );
  return (
    <>
      <Screen isTab header={header}>
        <SyncBanner />
        {dayWithRecords && <DaySections day={dayWithRecords} />}
        <ListFooter
          status={status}
          onRetry={retry}
          isEmpty={!dayWithRecords}
          emptyState={
            <EmptyState
              icon="sunny-outline"
              title={t('calendar.empty.title')}
              message={t('calendar.empty.message', { assistantName })}
              action={{
                label: t('calendar.empty.action'),
                icon: 'mic',
                onPress: () => openMic(date),
              }}
            />
          }
        />
      </Screen>
      {date !== today && <TodayButton onPress={() => showDate(today)} />}
    </>
  );
}
