import Constants from 'expo-constants';

import { parseAppConfig } from '@/config/app-config';
import { registerApp } from '@/register-app';
import { createNativeFirebaseClients } from '@/services/firebase/native-firebase-clients';
import { createNativeServices } from '@/services/native-services';

const config = parseAppConfig(Constants.expoConfig?.extra);

registerApp(createNativeServices(createNativeFirebaseClients(config)));
