import { initializeApp } from 'firebase-admin/app';

import { createBaseDependencies } from '../functions/src/common/admin-dependencies';

import { AUTH_PORT, EMULATOR_PROJECT_ID, FIRESTORE_PORT, LOOPBACK_HOST } from './emulator-config';

process.env.FIRESTORE_EMULATOR_HOST ??= `${LOOPBACK_HOST}:${FIRESTORE_PORT}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `${LOOPBACK_HOST}:${AUTH_PORT}`;
// Without this and `serviceAccountId`, the Admin SDK queries the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

/** The Admin SDK, connected to the emulators. */
export const emulatorDependencies = createBaseDependencies(
  initializeApp({
    projectId: EMULATOR_PROJECT_ID,
    serviceAccountId: `emulator@${EMULATOR_PROJECT_ID}.invalid`,
  }),
);
