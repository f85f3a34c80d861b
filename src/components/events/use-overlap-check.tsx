import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { useConfirmation } from '@/components/ui/use-confirmation';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useProfile } from '@/hooks/use-profile';
import { useAppStore } from '@/hooks/use-store';
import { loadQuery } from '@/store/cache/load-query';
import { buildEventsInRangeQuery } from '@core/queries/calendar';
import type { CalendarEvent, EventTiming } from '@core/records/event';
import type { LocalDate } from '@core/records/fields';
import { getEventDateRange, sortDayEvents } from '@core/scheduling/event-timing';
import { findOverlappingEvents } from '@core/scheduling/overlap';

import { EventSummary } from './event-summary';

/** `unchecked` means that the event's days are neither cached nor reachable. */
type OverlapOutcome = 'accepted' | 'declined' | 'unchecked';

/** Returns a function that finds an event's conflicts and, if there are any, asks whether to save it. */
export function useOverlapCheck(): (
  event: EventTiming & { id: string },
) => Promise<OverlapOutcome> {
  const { t } = useTranslation();
  const store = useAppStore();
  const formatter = useDateFormatter();
  const requestConfirmation = useConfirmation();
  const { timeZone } = useProfile();

  function confirmConflicts(conflicts: CalendarEvent[], firstDate: LocalDate): Promise<boolean> {
    const rows = sortDayEvents(conflicts).map((conflict) => {
      const { startDate } = getEventDateRange(conflict, timeZone);
      const sharedDate = startDate > firstDate ? startDate : firstDate;
      return (
        <EventSummary
          key={conflict.id}
          event={conflict}
          date={sharedDate}
          subtitle={formatter.formatDay(sharedDate)}
        />
      );
    });
    return requestConfirmation({
      title: t('calendar.overlap.title'),
      content: <ListGroup>{rows}</ListGroup>,
      confirmLabel: t('calendar.overlap.saveAnyway'),
      cancelLabel: t('calendar.overlap.change'),
    });
  }

  return async (event) => {
    const range = getEventDateRange(event, timeZone);
    const { records, status } = await loadQuery(store, buildEventsInRangeQuery(range, timeZone));
    const conflicts = findOverlappingEvents(event, records);
    if (conflicts.length === 0) return status === 'ready' ? 'accepted' : 'unchecked';
    return (await confirmConflicts(conflicts, range.startDate)) ? 'accepted' : 'declined';
  };
}
