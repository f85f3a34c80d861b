import type { Language } from '@core/records/fields';
import { toLocalDate } from '@core/scheduling/local-time';
import { TEST_TIME_ZONE } from '@core/testing/builders';

import { createTestUser, type TestUser } from '../testing/test-user';

import { seedDiary } from './diary';
import { seedEvents } from './events';
import { seedImages } from './media';
import { seedMeetings } from './meetings';
import { seedMessages } from './messages';
import { seedReminders } from './reminders';
import type { SeedContext } from './seed-context';
import { seedTasks } from './tasks';

export const DEMO_NAMES = {
  en: { assistantName: 'Bomi', userCallName: 'Mina' },
  ko: { assistantName: '보미', userCallName: '민아' },
};

const SEED_FUNCTIONS: ((context: SeedContext) => Promise<void>)[] = [
  seedEvents,
  seedDiary,
  seedTasks,
  seedReminders,
  seedImages,
  seedMeetings,
  // Last, because the conversation cites the records above.
  seedMessages,
];

/** Creates an account with believable records of every kind around today's date. */
export async function createDemoUser(
  language: Language,
  timeZone: string = TEST_TIME_ZONE,
  email?: string,
): Promise<TestUser> {
  const user = await createTestUser({ ...DEMO_NAMES[language], language, timeZone }, email);
  const now = new Date().toISOString();
  const context = { user, language, timeZone, now, today: toLocalDate(now, timeZone) };
  for (const seedFeature of SEED_FUNCTIONS) await seedFeature(context);
  return user;
}
