// The emulator serves every query without an index, so only this test finds a missing one.
import { readdirSync, readFileSync } from 'node:fs';

import type { RecordQuery } from '@core/records/record-query';

import { fieldOverrides, indexes } from '../firestore.indexes.json';

const RANGE = { startDate: '2027-03-01', endDate: '2027-03-31' };
const NOW = '2027-03-10T01:00:00.000Z';
const TIMING = { start: NOW, end: NOW, allDay: false, startDate: null, endDate: null };

/** Sample arguments for each builder in core/queries. */
const BUILDER_ARGUMENTS: Record<string, unknown[]> = {
  buildActiveRemindersQuery: [NOW],
  buildDiaryEntriesInRangeQuery: [RANGE],
  buildDiaryMessagesQuery: ['entry-1'],
  buildDiarySearchQuery: ['river', 10],
  buildDiaryTimelineQuery: [10],
  buildDoneTasksQuery: [10],
  buildEarliestMoodQuery: [],
  buildEntryWithPhotoQuery: ['users/user-1/photos/a.jpg'],
  buildEventsInRangeQuery: [RANGE, 'UTC'],
  buildExportPageQuery: ['tasks', ''],
  buildFinishedRemindersQuery: [10],
  buildMeetingsQuery: [10],
  buildMeetingTasksQuery: ['meeting-1'],
  buildMeetingWithAudioQuery: ['users/user-1/audio/a.aac'],
  buildOpenTasksQuery: [],
  buildOverlapCandidatesQuery: [TIMING, 'UTC'],
  buildPastEventsQuery: [NOW, 10],
  buildPastRemindersQuery: [NOW, 10],
  buildRecentImagesQuery: [10],
  buildRecentMessagesQuery: [10],
  buildRemindersInRangeQuery: [RANGE, 'UTC'],
  buildScheduledRemindersQuery: [],
  buildTasksCompletedInRangeQuery: [RANGE, 'UTC'],
  buildTasksDueInRangeQuery: [RANGE],
  buildTranscriptQuery: ['meeting-1'],
  buildUpcomingEventsQuery: [NOW, 10],
};

/** The builders whose query the assistant also narrows with `addTokenFilter`. */
const KEYWORD_BUILDER_NAMES = [
  'buildDiaryEntriesInRangeQuery',
  'buildDoneTasksQuery',
  'buildEventsInRangeQuery',
  'buildOpenTasksQuery',
  'buildPastEventsQuery',
  'buildPastRemindersQuery',
  'buildRemindersInRangeQuery',
  'buildScheduledRemindersQuery',
  'buildTasksDueInRangeQuery',
  'buildUpcomingEventsQuery',
];

/** The index of each collection group query, by the file in functions/src that runs it. */
const GROUP_QUERY_INDEXES = {
  'meetings/meeting-cleanup.ts': 'meetings: status ASCENDING, leaseExpiresAt ASCENDING',
  'reminders/send-due-reminders.ts': 'reminders: status ASCENDING, fireAt ASCENDING',
};

const ORDER_MODES = { asc: 'ASCENDING', desc: 'DESCENDING' };

function listSourceFiles(directory: string): string[] {
  const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  return fileNames.filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts')).sort();
}

const queryFunctions = Object.assign(
  {},
  ...listSourceFiles('core/queries').map((name) => jest.requireActual(`../core/queries/${name}`)),
);

function buildSampleQuery(builderName: string): RecordQuery {
  return queryFunctions[builderName](...BUILDER_ARGUMENTS[builderName]);
}

/** Firestore's order: equality and array filters, then the orderings, then other range filters. */
function listIndexFields({ filters, orderBy }: RecordQuery): [string, string][] {
  const modesByField = new Map<string, string>();
  for (const { field, operator } of filters) {
    if (operator.startsWith('array-contains')) modesByField.set(field, 'CONTAINS');
    if (operator === '==' || operator === 'in') modesByField.set(field, 'ASCENDING');
  }
  for (const { field, direction } of orderBy) modesByField.set(field, ORDER_MODES[direction]);
  for (const { field } of filters) modesByField.set(field, modesByField.get(field) ?? 'ASCENDING');
  return [...modesByField];
}

function formatIndex(collection: string, fields: string[][]): string {
  return `${collection}: ${fields.map((field) => field.join(' ')).join(', ')}`;
}

function listDeclaredIndexes(scope: 'COLLECTION' | 'COLLECTION_GROUP'): string[] {
  return indexes
    .filter(({ queryScope }) => queryScope === scope)
    .map(({ collectionGroup, fields }) =>
      formatIndex(
        collectionGroup,
        fields.map(({ fieldPath, order, arrayConfig }) => [fieldPath, order ?? arrayConfig]),
      ),
    );
}

const sampleQueries = [
  ...Object.keys(BUILDER_ARGUMENTS).map((name) => ({ name, query: buildSampleQuery(name) })),
  ...KEYWORD_BUILDER_NAMES.map((name) => ({
    name: `${name} with a keyword`,
    query: queryFunctions.addTokenFilter(buildSampleQuery(name), 'river'),
  })),
];
const compositeQueries = sampleQueries
  .filter(({ query }) => listIndexFields(query).length > 1)
  .map(({ name, query }) => ({
    name,
    index: formatIndex(query.collection, listIndexFields(query)),
  }));

it('has sample arguments for every query builder', () => {
  const builderNames = Object.keys(queryFunctions).filter((name) => name.endsWith('Query'));

  expect(Object.keys(BUILDER_ARGUMENTS).sort()).toEqual(builderNames.sort());
});

it('has a row for every file that runs a collection group query', () => {
  const fileNames = listSourceFiles('functions/src').filter((name) =>
    readFileSync(`functions/src/${name}`, 'utf8').includes('.collectionGroup('),
  );

  expect(Object.keys(GROUP_QUERY_INDEXES)).toEqual(fileNames);
});

it.each(compositeQueries)('declares the index of $name', ({ index }) => {
  expect(listDeclaredIndexes('COLLECTION')).toContain(index);
});

it.each(Object.entries(GROUP_QUERY_INDEXES))(
  'declares the group index of %s',
  (_fileName, index) => {
    expect(listDeclaredIndexes('COLLECTION_GROUP')).toContain(index);
  },
);

it('declares no index that no query uses', () => {
  const usedIndexes = compositeQueries.map(({ index }) => index);

  expect(listDeclaredIndexes('COLLECTION').filter((index) => !usedIndexes.includes(index))).toEqual(
    [],
  );
});

it('exempts no queried field from indexing', () => {
  const exemptFields = fieldOverrides.map(
    ({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`,
  );
  const queriedFields = sampleQueries.flatMap(({ query }) =>
    listIndexFields(query).map(([field]) => `${query.collection}.${field}`),
  );

  expect(queriedFields.filter((field) => exemptFields.includes(field))).toEqual([]);
});
