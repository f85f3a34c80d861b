import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';

import type { Instant, Language } from '../records/fields';

import { TIME_ZONE_NAMES } from './time-zone-names';

interface TimeZoneOption {
  /** An IANA time zone name. */
  value: string;
  /** "Seoul (GMT+9)". */
  label: string;
}

/** A zone without a bundled name is named after the last part of its IANA name. */
export function getTimeZoneCity(timeZone: string, language: Language): string {
  return (
    TIME_ZONE_NAMES[timeZone]?.[language][0] ?? timeZone.replace(/^.*\//, '').replaceAll('_', ' ')
  );
}

/** Lists the bundled zones and `extraTimeZones` from west to east, omitting any that the runtime lacks. */
export function listTimeZoneOptions(
  language: Language,
  now: Instant,
  extraTimeZones: string[],
): TimeZoneOption[] {
  return [...new Set([...Object.keys(TIME_ZONE_NAMES), ...extraTimeZones])]
    .map((timeZone) => ({
      timeZone,
      city: getTimeZoneCity(timeZone, language),
      offsetMs: getTimezoneOffset(timeZone, new Date(now)),
    }))
    .filter(({ offsetMs }) => !Number.isNaN(offsetMs))
    .sort((left, right) => left.offsetMs - right.offsetMs || (left.city < right.city ? -1 : 1))
    .map(({ timeZone, city }) => ({
      value: timeZone,
      label: `${city} (${formatInTimeZone(now, timeZone, 'O')})`,
    }));
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_]/g, '');
}

/** Keeps the options whose label, IANA name, or city or country in either language contains `query`. */
export function filterTimeZoneOptions(options: TimeZoneOption[], query: string): TimeZoneOption[] {
  return options.filter(({ value, label }) => {
    const names = [value, label, ...Object.values(TIME_ZONE_NAMES[value] ?? {}).flat()];
    return names.some((name) => normalizeName(name).includes(normalizeName(query)));
  });
}
