import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { AppConfig } from '@/config/app-config';

import { createFirebaseClients, type FirebaseClients } from './firebase-clients';

// The React Native build exports this function, but the package's typings omit it.
declare module 'firebase/auth' {
  function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export function createNativeFirebaseClients(config: AppConfig): FirebaseClients {
  return createFirebaseClients(config, getReactNativePersistence(AsyncStorage));
}
