import { type DiaryEntry, moodSchema } from '@core/records/diary-entry';
import type { Language } from '@core/records/fields';
import { addLocalDays, toInstant } from '@core/scheduling/local-time';
import { buildDiaryEntry } from '@core/testing/builders';

import { seedRecords } from '../testing/test-user';

import sampleEntries from './diary-entries.json';
import { seedPhoto } from './media';
import type { SeedContext } from './seed-context';

const FILLERS = { en: 'um', ko: '음' };
const PUNCTUATION_PATTERN = /[.,:]\s*/g;

function buildTranscript(text: string, language: Language): string {
  return `${FILLERS[language]} ${text.replace(PUNCTUATION_PATTERN, ' ').toLowerCase().trim()}`;
}

async function buildSampleEntry(
  sample: (typeof sampleEntries)[number],
  { user, language, today, timeZone }: SeedContext,
): Promise<DiaryEntry> {
  const date = addLocalDays(today, -sample.daysAgo);
  const createdAt = toInstant(date, '00:00', timeZone);
  return buildDiaryEntry({
    id: `sample-entry-${sample.daysAgo}`,
    date,
    rawText: sample.isSpoken ? buildTranscript(sample[language], language) : '',
    polishedText: sample[language],
    mood: moodSchema.nullable().parse(sample.mood),
    photoKeys: await Promise.all(sample.photos.map((description) => seedPhoto(user, description))),
    createdAt,
    updatedAt: createdAt,
  });
}

export async function seedDiary(context: SeedContext): Promise<void> {
  const entries = await Promise.all(
    sampleEntries.map((sample) => buildSampleEntry(sample, context)),
  );
  await seedRecords(context.user, 'diaryEntries', entries);
}
