import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import type { Instant } from '@core/records/fields';

import { useAppStateChange } from './use-app-state-change';
import { useServices } from './use-services';

/** The current instant, updated on each minute and on return to the foreground. */
export function useNow(): Instant {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const delayMs = millisecondsInMinute - (Date.parse(now) % millisecondsInMinute);
    const timer = setTimeout(() => setNow(getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [getNow, now]);
  useAppStateChange(() => setNow(getNow()));

  return now;
}
