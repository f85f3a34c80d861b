import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type { BaseDependencies } from './dependencies';

export function createBaseDependencies(app: App): BaseDependencies {
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    getNow: () => new Date().toISOString(),
  };
}
