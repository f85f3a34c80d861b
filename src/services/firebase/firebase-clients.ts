import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, initializeFirestore } from 'firebase/firestore';
import { type Functions, getFunctions } from 'firebase/functions';

import type { AppConfig } from '@/config/app-config';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  loginUrl: string;
}

export function createFirebaseClients(
  config: AppConfig,
  persistence: Persistence,
): FirebaseClients {
  const app = initializeApp({
    apiKey: config.FIREBASE_API_KEY,
    projectId: config.FIREBASE_PROJECT_ID,
    appId: config.FIREBASE_APP_ID,
  });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: initializeFirestore(app, {
      ignoreUndefinedProperties: true,
      experimentalForceLongPolling: config.FIRESTORE_FORCE_LONG_POLLING === 'true',
    }),
    functions: getFunctions(app),
    loginUrl: config.LOGIN_URL,
  };
}
