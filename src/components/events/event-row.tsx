import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { joinLabels } from '@/i18n/join-parts';
import type { CalendarEvent } from '@core/records/event';
import type { LocalDate } from '@core/records/fields';

import { EventSummary } from './event-summary';
import { useEventCountdown } from './use-event-countdown';

interface EventRowProps {
  event: CalendarEvent;
  date: LocalDate;
}

export function EventRow({ event, date }: EventRowProps): ReactElement {
  const openEditor = useOpenEditor();
  const formatter = useDateFormatter();
  const countdown = useEventCountdown(event);
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(event.title, formatter.formatEventTiming(event), event.location)}
      onPress={() => openEditor('event', { id: event.id })}
      className="active:bg-surfaceElevated"
    >
      <EventSummary
        event={event}
        date={date}
        subtitle={event.location}
        accessory={countdown !== null && <Badge label={countdown} color="event" />}
      />
    </Pressable>
  );
}
