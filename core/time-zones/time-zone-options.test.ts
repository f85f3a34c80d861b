import { TIME_ZONE_NAMES } from './time-zone-names';
import { filterTimeZoneOptions, getTimeZoneCity, listTimeZoneOptions } from './time-zone-options';

const WINTER = '2027-01-15T00:00:00.000Z';
const SUMMER = '2027-07-15T00:00:00.000Z';

function listTimeZones(extraTimeZones: string[]): string[] {
  return listTimeZoneOptions('en', WINTER, extraTimeZones).map(({ value }) => value);
}

describe('getTimeZoneCity', () => {
  it.each([
    ['Asia/Seoul', 'en', 'Seoul'],
    ['Asia/Seoul', 'ko', '서울'],
    ['America/North_Dakota/New_Salem', 'ko', 'New Salem'],
    ['UTC', 'en', 'UTC'],
  ] as const)('names %s in %s as %s', (timeZone, language, expectedCity) => {
    expect(getTimeZoneCity(timeZone, language)).toBe(expectedCity);
  });
});

describe('listTimeZoneOptions', () => {
  it('lists every bundled zone once', () => {
    expect(listTimeZones(['Asia/Seoul']).sort()).toEqual(Object.keys(TIME_ZONE_NAMES).sort());
  });

  it('orders the zones from west to east', () => {
    const timeZones = listTimeZones([]);

    expect([timeZones[0], timeZones.at(-1)]).toEqual(['Pacific/Pago_Pago', 'Pacific/Kiritimati']);
  });

  it.each([
    ['America/New_York', WINTER, 'New York (GMT-5)'],
    ['America/New_York', SUMMER, 'New York (GMT-4)'],
    ['Asia/Kathmandu', WINTER, 'Kathmandu (GMT+5:45)'],
  ])('labels %s at %s as %s', (value, now, label) => {
    expect(listTimeZoneOptions('en', now, [])).toContainEqual({ value, label });
  });

  it('adds a zone that is not bundled', () => {
    expect(listTimeZones(['Europe/Malta'])).toContain('Europe/Malta');
  });

  it('omits a zone that the runtime does not know', () => {
    expect(listTimeZones(['Europe/Unknown'])).not.toContain('Europe/Unknown');
  });
});

describe('filterTimeZoneOptions', () => {
  it.each([
    ['seoul', ['Asia/Seoul']],
    ['한국', ['Asia/Seoul']],
    ['NewYork ', ['America/New_York']],
    ['sao paulo', ['America/Sao_Paulo']],
    ['GMT+5:45', ['Asia/Kathmandu']],
    ['no such city', []],
  ])('matches "%s" to %j', (query, expectedTimeZones) => {
    const matches = filterTimeZoneOptions(listTimeZoneOptions('en', WINTER, []), query);

    expect(matches.map(({ value }) => value)).toEqual(expectedTimeZones);
  });
});
