import { z } from 'zod';

import type { Services } from '@/services/services';
import { StoredValue } from '@/services/stored-value';

const deletionStateSchema = z.object({ userId: z.string(), isComplete: z.boolean() });

/** The account deletion last requested on this phone. It outlives the user's store. */
export function getDeletionState({
  storage,
}: Services): StoredValue<z.infer<typeof deletionStateSchema>> {
  return new StoredValue(storage, 'accountDeletion', deletionStateSchema);
}
