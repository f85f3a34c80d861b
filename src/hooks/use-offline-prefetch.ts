import { useEffect } from 'react';

import { subscribeToQuery } from '@/store/cache/subscription-thunks';
import { buildAgendaQueries } from '@core/queries/calendar';
import { buildScheduledRemindersQuery } from '@core/queries/reminders';
import { buildOpenTasksQuery } from '@core/queries/tasks';
import { addLocalDays, getWeekStart } from '@core/scheduling/local-time';

import { useProfile } from './use-profile';
import { useAppDispatch } from './use-store';
import { useToday } from './use-today';

const PREFETCHED_DAY_COUNT = 28;

/** Keeps what lies ahead cached, so that its screens open offline before their first visit. */
export function useOfflinePrefetch(): void {
  const dispatch = useAppDispatch();
  const { timeZone } = useProfile();
  const startDate = getWeekStart(useToday());

  useEffect(() => {
    const range = { startDate, endDate: addLocalDays(startDate, PREFETCHED_DAY_COUNT - 1) };
    const queries = [
      buildOpenTasksQuery(),
      buildScheduledRemindersQuery(),
      ...Object.values(buildAgendaQueries(range, timeZone)),
    ];
    const unsubscribeCallbacks = queries.map((query) => dispatch(subscribeToQuery(query)));
    return () => unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }, [dispatch, startDate, timeZone]);
}
