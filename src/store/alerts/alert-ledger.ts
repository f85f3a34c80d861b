import { z } from 'zod';

import type { Services } from '@/services/services';
import { StoredValue } from '@/services/stored-value';
import { alertSchema } from '@core/alerts/alert';

const ledgerSchema = z.array(alertSchema.pick({ reminderId: true, fireAt: true }));

/**
 * The occurrences that this phone has scheduled or shown. A dismissed notification leaves no other
 * trace, and the push for the same occurrence must not alert again.
 */
export function getAlertLedger({ storage }: Services): StoredValue<z.infer<typeof ledgerSchema>> {
  return new StoredValue(storage, 'alertLedger', ledgerSchema);
}
