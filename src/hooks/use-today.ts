import { useMemo } from 'react';

import type { LocalDate } from '@core/records/fields';
import { toLocalDate } from '@core/scheduling/local-time';

import { useNow } from './use-now';
import { useProfile } from './use-profile';

export function useToday(): LocalDate {
  const now = useNow();
  const { timeZone } = useProfile();
  return useMemo(() => toLocalDate(now, timeZone), [now, timeZone]);
}
