import { buildProfile, TEST_NOW } from '../testing/builders';

import { isPremium, userProfileSchema } from './user-profile';

it.each([
  ['Asia/Seoul', 'Asia/Seoul'],
  ['Mars/Olympus', 'UTC'],
])('reads the time zone %s as %s', (timeZone, expected) => {
  expect(userProfileSchema.parse(buildProfile({ timeZone })).timeZone).toBe(expected);
});

describe('isPremium', () => {
  it.each([
    ['no plan', false, {}],
    [
      'a free plan with a future expiry',
      false,
      { plan: 'free', premiumUntil: '2028-01-01T00:00:00.000Z' },
    ],
    ['Premium with no expiry', true, { plan: 'premium' }],
    [
      'Premium just before its expiry',
      true,
      { plan: 'premium', premiumUntil: '2027-03-10T01:00:00.001Z' },
    ],
    ['Premium at its expiry', false, { plan: 'premium', premiumUntil: '2027-03-10T01:00:00.000Z' }],
  ] as const)('for %s is %s', (_description, expected, fields) => {
    expect(isPremium(buildProfile(fields), TEST_NOW)).toBe(expected);
  });
});
