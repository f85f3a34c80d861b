import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  deleteDoc,
  getFirestore,
  onSnapshot,
} from 'firebase/firestore';

import type { PushService } from '@/services/push/push-service';
import { type Alert, alertSchema } from '@core/alerts/alert';

import { EMULATOR_PROJECT_ID, FIRESTORE_PORT } from '../emulator-config';

import { getPushInboxPath } from './push-inbox';

const TOKEN_STORAGE_KEY = 'fakePushToken';

/** Delivers what `createFakePushSender` records on the emulator at `host`, while the app runs. */
export function createFakePushReceiver(host: string): PushService {
  let messageHandler: ((alert: Alert) => Promise<void>) | undefined;
  let registration: Promise<string> | undefined;

  async function openInbox(): Promise<string> {
    const token = (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
    const firestore = getFirestore(initializeApp({ projectId: EMULATOR_PROJECT_ID }, 'fake-push'));
    // The production rules have no entry for the inbox, so it is read as the emulator's admin.
    connectFirestoreEmulator(firestore, host, FIRESTORE_PORT, { mockUserToken: 'owner' });

    onSnapshot(collection(firestore, getPushInboxPath(token)), (snapshot) => {
      for (const { type, doc } of snapshot.docChanges()) {
        if (type !== 'added') continue;
        void messageHandler?.(alertSchema.parse(doc.data()));
        void deleteDoc(doc.ref);
      }
    });
    return token;
  }

  return {
    registerToken: () => (registration ??= openInbox()),
    setMessageHandler(handler) {
      messageHandler = handler;
    },
  };
}
