import { TIME_ZONE_NAMES } from '../../time-zones/time-zone-names';

import { splitWords } from './word-lists';

/** Besides its city, these name a zone: "Pacific time", "한국 시간". */
const REGIONS_BY_TIME_ZONE = {
  'America/New_York': 'eastern, east coast, 미국 동부',
  'America/Chicago': 'central, 미국 중부',
  'America/Denver': 'mountain',
  'America/Los_Angeles': 'pacific, west coast, california, la, 미국 서부, 엘에이',
  'Europe/London': 'uk, 영국',
  'Europe/Berlin': 'central european, germany, 독일',
  'Asia/Kolkata': 'india, 인도',
  'Asia/Shanghai': 'china, 중국',
  'Asia/Seoul': 'korea, korean, 한국',
  'Asia/Tokyo': 'japan, 일본',
};

/** People say "EST" in summer too, so an abbreviation means its region's current offset. */
const ABBREVIATIONS_BY_TIME_ZONE = {
  UTC: 'utc, gmt',
  'America/New_York': 'et, est, edt, eastern',
  'America/Chicago': 'cst, cdt',
  'America/Denver': 'mst, mdt',
  'America/Los_Angeles': 'pst, pdt, pacific',
  'Europe/London': 'bst',
  'Europe/Paris': 'cet, cest',
  'Asia/Kolkata': 'ist',
  'Asia/Seoul': 'kst',
  'Asia/Tokyo': 'jst',
  'Australia/Sydney': 'aest, aedt',
};

function indexByWord(wordsByTimeZone: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(wordsByTimeZone).flatMap(([timeZone, words]) =>
      splitWords(words).map((word) => [word, timeZone]),
    ),
  );
}

const CITIES_BY_TIME_ZONE = Object.fromEntries(
  Object.entries(TIME_ZONE_NAMES).map(([timeZone, { en, ko }]) => [
    timeZone,
    `${en[0]}, ${ko[0]}`.toLowerCase(),
  ]),
);

export const TIME_ZONES_BY_NAME = {
  ...indexByWord(CITIES_BY_TIME_ZONE),
  ...indexByWord(REGIONS_BY_TIME_ZONE),
};
export const TIME_ZONES_BY_ABBREVIATION = indexByWord(ABBREVIATIONS_BY_TIME_ZONE);

export function isTimeZone(timeZone: string): boolean {
  // Constructing a formatter is slow, and every parsed phrase with a zone is validated.
  if (Object.hasOwn(TIME_ZONE_NAMES, timeZone)) return true;
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}
