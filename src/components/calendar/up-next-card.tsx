import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventCountdown } from '@/components/events/use-event-countdown';
import { PressableCard } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { Icon } from '@/components/ui/icon';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useNow } from '@/hooks/use-now';
import { useOpenEditor } from '@/hooks/use-open-editor';
import { useProfile } from '@/hooks/use-profile';
import { useRecordQuery } from '@/hooks/use-record-query';
import { joinDetails } from '@/i18n/join-parts';
import { buildUpcomingEventsQuery } from '@core/queries/calendar';
import { getHourStart } from '@core/scheduling/local-time';

const CANDIDATE_COUNT = 10;

/** The next event to start, or nothing when none is planned. */
export function UpNextCard(): ReactElement | null {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const formatter = useDateFormatter();
  const now = useNow();
  const { timeZone } = useProfile();
  // Starting the query on the hour keeps its listener for an hour rather than a minute.
  const { records } = useRecordQuery(
    buildUpcomingEventsQuery(getHourStart(now, timeZone), CANDIDATE_COUNT),
  );
  const event = records.find(({ start }) => start > now);
  const countdown = useEventCountdown(event);
  if (!event) return null;

  const overline = joinDetails(t('calendar.upNext'), countdown);
  const timing = event.allDay
    ? formatter.formatEventTiming(event)
    : formatter.formatDateTime(event.start);
  return (
    <PressableCard
      tint="event"
      className="p-4"
      label={`${overline}, ${event.title}, ${timing}`}
      onPress={() => openEditor('event', { id: event.id })}
    >
      <CardSummary
        {...RECORD_APPEARANCE.event}
        overline={overline}
        title={event.title}
        subtitle={joinDetails(timing, event.location)}
        accessory={<Icon name="chevron-forward" size={16} color="textMuted" />}
      />
    </PressableCard>
  );
}
