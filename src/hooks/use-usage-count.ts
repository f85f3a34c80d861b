import type { UsageCounter } from '@core/records/usage-day';

import { useRecord } from './use-record';
import { useToday } from './use-today';

/** Today's value of `counter`, or null while it is unknown. */
export function useUsageCount(counter: UsageCounter): number | null {
  const { record: usageDay, status } = useRecord('usageDays', useToday());
  return status === 'ready' ? (usageDay?.[counter] ?? 0) : null;
}
