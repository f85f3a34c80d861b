import { getTimezoneOffset } from 'date-fns-tz';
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
  getTimeZone() {
    const [{ timeZone }] = getCalendars();
    // A phone can report a zone that the JavaScript runtime does not know.
    return timeZone && !Number.isNaN(getTimezoneOffset(timeZone)) ? timeZone : 'UTC';
  },
};
