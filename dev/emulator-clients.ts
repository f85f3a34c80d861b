import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { AppConfig } from '@/config/app-config';
import type { FirebaseClients } from '@/services/firebase/firebase-clients';

import {
  AUTH_PORT,
  EMULATOR_PROJECT_ID,
  FIRESTORE_PORT,
  FUNCTIONS_PORT,
  getFunctionsUrl,
} from './emulator-config';

/** Builds Firebase clients with `createClients` and connects them to the emulators on `host`. */
export function createEmulatorClients(
  host: string,
  createClients: (config: AppConfig) => FirebaseClients,
): FirebaseClients {
  const clients = createClients({
    FIREBASE_API_KEY: 'emulator',
    FIREBASE_APP_ID: 'emulator',
    FIREBASE_PROJECT_ID: EMULATOR_PROJECT_ID,
    LOGIN_URL: `${getFunctionsUrl(host)}/login`,
  });
  connectAuthEmulator(clients.auth, `http://${host}:${AUTH_PORT}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, FIRESTORE_PORT);
  connectFunctionsEmulator(clients.functions, host, FUNCTIONS_PORT);
  return clients;
}
