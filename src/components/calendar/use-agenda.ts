import { useMemo } from 'react';

import { useProfile } from '@/hooks/use-profile';
import { useRecordQuery } from '@/hooks/use-record-query';
import type { QueryStatus } from '@/store/record-selectors';
import { buildAgendaQueries } from '@core/queries/calendar';
import { type DayAgenda, splitAgendaByDay } from '@core/scheduling/agenda';
import type { DateRange } from '@core/scheduling/local-time';

interface AgendaResult {
  days: DayAgenda[];
  status: QueryStatus;
  retry(): void;
}

/** Subscribes to the events, diary entries, tasks and reminders of each day in a range. */
export function useAgenda({ startDate, endDate }: DateRange): AgendaResult {
  const { timeZone } = useProfile();
  const queries = useMemo(
    () => buildAgendaQueries({ startDate, endDate }, timeZone),
    [startDate, endDate, timeZone],
  );
  const events = useRecordQuery(queries.events);
  const diaryEntries = useRecordQuery(queries.diaryEntries);
  const tasks = useRecordQuery(queries.tasks);
  const reminders = useRecordQuery(queries.reminders);

  const days = useMemo(() => {
    const agenda = {
      events: events.records,
      diaryEntries: diaryEntries.records,
      tasks: tasks.records,
      reminders: reminders.records,
    };
    return splitAgendaByDay(agenda, { startDate, endDate }, timeZone);
  }, [
    events.records,
    diaryEntries.records,
    tasks.records,
    reminders.records,
    startDate,
    endDate,
    timeZone,
  ]);

  const { status, retry } =
    [diaryEntries, tasks, reminders].find((result) => result.status !== 'ready') ?? events;
  return { days, status, retry };
}
