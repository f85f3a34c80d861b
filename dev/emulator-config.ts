import firebaseConfig from '../firebase.dev.json';

export const EMULATOR_PROJECT_ID = 'demo-doran';
export const LOOPBACK_HOST = '127.0.0.1';

export const AUTH_PORT = firebaseConfig.emulators.auth.port;
export const FIRESTORE_PORT = firebaseConfig.emulators.firestore.port;
export const FUNCTIONS_PORT = firebaseConfig.emulators.functions.port;
export const PREVIEW_PORT = 8081;

export function getFunctionsUrl(host: string = LOOPBACK_HOST): string {
  return `http://${host}:${FUNCTIONS_PORT}/${EMULATOR_PROJECT_ID}/us-central1`;
}
