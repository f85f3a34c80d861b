import { differenceInMinutes } from 'date-fns';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/hooks/use-now';
import type { EventTiming } from '@core/records/event';

const MAX_COUNTDOWN_MIN = 60;

/** "In 36 min" in the hour before a timed event, "Now" during it, and otherwise null. */
export function useEventCountdown(event: EventTiming | undefined): string | null {
  const { t } = useTranslation();
  const now = useNow();

  if (!event || event.allDay || event.end <= now) return null;
  if (event.start <= now) return t('calendar.countdown.now');
  const minuteCount = differenceInMinutes(event.start, now, { roundingMethod: 'ceil' });
  return minuteCount <= MAX_COUNTDOWN_MIN ? t('calendar.countdown.minutes', { minuteCount }) : null;
}
