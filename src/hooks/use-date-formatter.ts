import { useMemo } from 'react';

import { DateFormatter } from '@core/formatting/date-formatter';

import { useProfile } from './use-profile';
import { useToday } from './use-today';

export function useDateFormatter(): DateFormatter {
  const { language, timeZone } = useProfile();
  const today = useToday();
  return useMemo(() => new DateFormatter(language, timeZone, today), [language, timeZone, today]);
}
