import './preview.css';

import { browserLocalPersistence, signInWithEmailAndPassword } from 'firebase/auth';

import { registerApp } from '@/register-app';
import { createFirebaseClients } from '@/services/firebase/firebase-clients';

import { createEmulatorClients } from '../emulator-clients';
import { LOOPBACK_HOST } from '../emulator-config';

import { createWebServices } from './web-services';

declare global {
  /** Lets a browser test skip the hosted login page. */
  var signInForTest: (email: string, password: string) => Promise<void>;
}

const firebase = createEmulatorClients(LOOPBACK_HOST, (config) =>
  createFirebaseClients(config, browserLocalPersistence),
);

globalThis.signInForTest = async (email, password) => {
  await signInWithEmailAndPassword(firebase.auth, email, password);
};

registerApp(createWebServices(firebase));
