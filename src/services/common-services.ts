import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createFirebaseApiClient } from './api/firebase-api-client';
import { expoDeviceInfo } from './device/expo-device-info';
import type { FirebaseClients } from './firebase/firebase-clients';
import { expoNetworkMonitor } from './network/expo-network-monitor';
import { expoPhotoPicker } from './photos/expo-photo-picker';
import { createFirestoreRecordGateway } from './records/firestore-record-gateway';
import type { Services } from './services';
import { expoSpeechSynthesizer } from './speech/expo-speech-synthesizer';

type CommonServices = Pick<
  Services,
  | 'api'
  | 'device'
  | 'network'
  | 'photoPicker'
  | 'records'
  | 'speechSynthesizer'
  | 'storage'
  | 'createId'
  | 'getNow'
>;

/** The services that every entry point uses unchanged. */
export function createCommonServices(firebase: FirebaseClients): CommonServices {
  return {
    api: createFirebaseApiClient(firebase.functions),
    device: expoDeviceInfo,
    network: expoNetworkMonitor,
    photoPicker: expoPhotoPicker,
    records: createFirestoreRecordGateway(firebase.firestore),
    speechSynthesizer: expoSpeechSynthesizer,
    storage: AsyncStorage,
    createId: randomUUID,
    getNow: () => new Date().toISOString(),
  };
}
