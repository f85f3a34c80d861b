import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { EDITOR_ROUTES } from '@/constants/editor-routes';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useEventCountdown } from '@/hooks/use-event-countdown';
import type { CalendarEvent } from '@core/records/event';
import type { LocalDate } from '@core/records/fields';

import { EventSummary } from './event-summary';

interface EventRowProps {
  event: CalendarEvent;
  date: LocalDate;
}

export function EventRow({ event, date }: EventRowProps): ReactElement {
  const router = useRouter();
  const formatter = useDateFormatter();
  const countdown = useEventCountdown(event);
  return (
    <Pressable
      role="button"
      aria-label={[event.title, formatter.formatEventTiming(event), event.location]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.navigate({ pathname: EDITOR_ROUTES.event, params: { id: event.id } })}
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
