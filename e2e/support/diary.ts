import type { Locator, Page } from '@playwright/test';

import type { DiaryEntry } from '@core/records/diary-entry';
import type { LocalDate } from '@core/records/fields';
import { addLocalDays, toLocalDate } from '@core/scheduling/local-time';
import { buildDiaryEntry, TEST_TIME_ZONE } from '@core/testing/builders';

import { createTestUser, seedRecords, type TestUser } from '../../dev/testing/test-user';

export function getPastDate(dayCount: number): LocalDate {
  return addLocalDays(toLocalDate(new Date().toISOString(), TEST_TIME_ZONE), -dayCount);
}

/** An entry without a date is dated its index in days before today. */
export async function createDiaryUser(entries: Partial<DiaryEntry>[]): Promise<TestUser> {
  const user = await createTestUser();
  await seedRecords(
    user,
    'diaryEntries',
    entries.map((entry, index) =>
      buildDiaryEntry({ id: `entry-${index}`, date: getPastDate(index), ...entry }),
    ),
  );
  return user;
}

export function getDiaryTextField(page: Page): Locator {
  return page.getByRole('textbox', { name: /^(Diary text|일기 내용)$/ });
}
