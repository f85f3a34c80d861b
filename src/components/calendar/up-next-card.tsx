import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PressableCard } from '@/components/ui/card';
import { CardSummary } from '@/components/ui/card-summary';
import { Icon } from '@/components/ui/icon';
import { EDITOR_ROUTES } from '@/constants/editor-routes';
import { RECORD_APPEARANCE } from '@/constants/record-appearance';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useEventCountdown } from '@/hooks/use-event-countdown';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useRecordQuery } from '@/hooks/use-record-query';
import { buildUpcomingEventsQuery } from '@core/queries/calendar';
import { getHourStart } from '@core/scheduling/local-time';

const CANDIDATE_COUNT = 10;

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The next event to start, or nothing when none is planned. */
export function UpNextCard(): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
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

  const overline = joinParts(t('calendar.upNext'), countdown);
  const timing = event.allDay
    ? formatter.formatEventTiming(event)
    : formatter.formatDateTime(event.start);
  return (
    <PressableCard
      tint="event"
      className="p-4"
      label={`${overline}, ${event.title}, ${timing}`}
      onPress={() => router.navigate({ pathname: EDITOR_ROUTES.event, params: { id: event.id } })}
    >
      <CardSummary
        {...RECORD_APPEARANCE.event}
        overline={overline}
        title={event.title}
        subtitle={joinParts(timing, event.location)}
        accessory={<Icon name="chevron-forward" size={16} color="textMuted" />}
      />
    </PressableCard>
  );
}
