import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { registerApp } from '@/register-app';
import { createNativeFirebaseClients } from '@/services/firebase/native-firebase-clients';
import { createNativeServices } from '@/services/native-services';

import { createEmulatorClients } from '../emulator-clients';
import { createFakeBilling } from '../fakes/fake-billing';
import { createFakePushReceiver } from '../fakes/fake-push-receiver';

// The emulators run on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const firebase = createEmulatorClients(hostname, createNativeFirebaseClients);

registerApp({
  ...createNativeServices(firebase),
  billing: createFakeBilling({ showMessage: (message) => Alert.alert(message) }),
  push: createFakePushReceiver(hostname),
});
