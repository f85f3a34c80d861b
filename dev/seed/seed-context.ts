import type { Instant, Language, LocalDate } from '@core/records/fields';

import type { TestUser } from '../testing/test-user';

/** What each feature's seed function needs to fill a demo account around today's date. */
export interface SeedContext {
  user: TestUser;
  language: Language;
  timeZone: string;
  now: Instant;
  today: LocalDate;
}
