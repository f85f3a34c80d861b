import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

// Initializes the default app, connected to the emulators.
import '../admin-app';

/** An empty database on the emulator, for code that reads and writes the records of every user. */
export function createIsolatedFirestore(): Firestore {
  return getFirestore(`test-${randomUUID()}`);
}
