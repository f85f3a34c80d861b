import { buildDiaryEntriesInRangeQuery } from '@core/queries/calendar';
import { addLocalDays } from '@core/scheduling/local-time';
import { buildDiaryEntry, buildTask, TEST_NOW } from '@core/testing/builders';

import { evictRecords } from './eviction';
import { coversQuery, type SyncedQuery } from './query-coverage';

// 3 KB each, one a day back from today.
const entries = Array.from({ length: 1_000 }, (_, age) =>
  buildDiaryEntry({
    id: `entry-${age}`,
    date: addLocalDays('2027-03-10', -age),
    polishedText: '가'.repeat(1_000),
  }),
);

function buildCache<Item extends { id: string }>(
  records: Item[],
  syncedQueries: SyncedQuery[] = [],
) {
  return {
    records: Object.fromEntries(records.map((record) => [record.id, record])),
    missingIds: [],
    syncedQueries,
  };
}

it('leaves a small cache unchanged', () => {
  const cache = buildCache(entries.slice(0, 10));

  expect(evictRecords(cache, TEST_NOW)).toBe(cache);
});

it('bounds Korean text to 1 MB as stored', () => {
  const storedText = JSON.stringify(JSON.stringify(evictRecords(buildCache(entries), TEST_NOW)));

  expect(Buffer.byteLength(storedText)).toBeLessThan(1_000_000);
});

it.each([
  ['entry-0', true],
  ['entry-200', true],
  ['entry-999', false],
])('keeps the records nearest today: %s is kept: %s', (id, expected) => {
  const { records } = evictRecords(buildCache([...entries].reverse()), TEST_NOW);

  expect(id in records).toBe(expected);
});

it('keeps an old open task before recent done tasks', () => {
  const openTask = buildTask({ id: 'old', createdAt: '2020-01-01T00:00:00.000Z' });
  const doneTasks = entries.map(({ id, polishedText }) =>
    buildTask({ id, status: 'done', notes: polishedText }),
  );

  expect(evictRecords(buildCache([...doneTasks, openTask]), TEST_NOW).records).toHaveProperty(
    'old',
  );
});

it.each([
  ['a recent range', '2027-03-01', 1_000, true],
  ['a range that lost records', '2025-01-01', 1_000, false],
  ['the first page of a range that lost its oldest records', '2025-01-01', 30, true],
])('%s (from %s, limit %i) counts as cached: %s', (_name, startDate, limit, expected) => {
  const query = buildDiaryEntriesInRangeQuery({ startDate, endDate: '2027-03-10' });

  const { syncedQueries } = evictRecords(
    buildCache(entries, [{ query, isComplete: true }]),
    TEST_NOW,
  );

  expect(syncedQueries.some((synced) => coversQuery(synced, { ...query, limit }))).toBe(expected);
});
