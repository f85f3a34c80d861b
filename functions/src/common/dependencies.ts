import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Instant } from '@core/records/fields';

/** What every function needs. Each domain extends it with its own adapters. */
export interface BaseDependencies {
  firestore: Firestore;
  auth: Auth;
  getNow: () => Instant;
}
