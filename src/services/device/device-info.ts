import type { Language } from '@core/records/fields';

export interface DeviceInfo {
  appVersion: string;
  /** The first of the phone's preferred languages that the app supports, or English. */
  getLanguage(): Language;
  /** An IANA time zone name. */
  getTimeZone(): string;
}
