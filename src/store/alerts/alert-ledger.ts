import { z } from 'zod';

import type { Services } from '@/services/services';
import { StoredValue } from '@/services/stored-value';
import {
  getAlertWindowStart,
  isSameOccurrence,
  type Occurrence,
  occurrenceSchema,
} from '@core/alerts/alert';

/**
 * The occurrences that this phone has scheduled or shown. A dismissed notification leaves no other
 * trace, and the push for the same occurrence must not alert again.
 */
export class AlertLedger {
  private readonly storedEntries: StoredValue<Occurrence[]>;

  constructor(private readonly services: Services) {
    this.storedEntries = new StoredValue(
      services.storage,
      'alertLedger',
      z.array(occurrenceSchema),
    );
  }

  async hasOccurrence(occurrence: Occurrence): Promise<boolean> {
    const entries = (await this.storedEntries.read()) ?? [];
    return entries.some((entry) => isSameOccurrence(entry, occurrence));
  }

  /** Also drops expired entries, and those of `cancelledReminderIds` that had yet to fire. */
  async addOccurrences(
    occurrences: Occurrence[],
    cancelledReminderIds: string[] = [],
  ): Promise<void> {
    const now = this.services.getNow();
    const windowStart = getAlertWindowStart(now);
    const keptEntries = ((await this.storedEntries.read()) ?? [])
      .filter(({ fireAt }) => fireAt >= windowStart)
      .filter(
        ({ reminderId, fireAt }) => fireAt <= now || !cancelledReminderIds.includes(reminderId),
      )
      .filter((entry) => !occurrences.some((occurrence) => isSameOccurrence(entry, occurrence)));
    const newEntries = occurrences.map(({ reminderId, fireAt }) => ({ reminderId, fireAt }));
    await this.storedEntries.write([...keptEntries, ...newEntries]);
  }

  clear(): Promise<void> {
    return this.storedEntries.write(null);
  }
}
