import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

import { languageSchema } from '@core/records/fields';

import type { DeviceInfo } from './device-info';

export const expoDeviceInfo: DeviceInfo = {
  appVersion: Constants.expoConfig?.version ?? '',
  getLanguage() {
    const languages = getLocales().map(
      ({ languageCode }) => languageSchema.safeParse(languageCode).data,
    );
    return languages.find((language) => language !== undefined) ?? 'en';
  },
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
