import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { readFileSync } from 'node:fs';

import { type CollectionName, getCollectionPath, type RecordOf } from '@core/records/collections';
import { buildNewMeeting } from '@core/records/meeting';
import { usageDaySchema } from '@core/records/usage-day';
import {
  buildDiaryEntry,
  buildEvent,
  buildMessage,
  buildProfile,
  buildReminder,
  buildTask,
  TEST_NOW,
  TEST_USER_ID,
} from '@core/testing/builders';

import { FIRESTORE_PORT, LOOPBACK_HOST } from '../dev/emulator-config';

type TestFirestore = ReturnType<RulesTestContext['firestore']>;

// A project of its own, so that clearing it leaves the data of `npm run dev` alone.
const PROJECT_ID = 'demo-doran-rules';
const ownedRecord = { id: 'record-1', userId: TEST_USER_ID, createdAt: TEST_NOW };

/** One valid record of each collection, owned by `TEST_USER_ID`. */
export const VALID_RECORDS: { [C in CollectionName]: RecordOf<C> } = {
  users: buildProfile(),
  messages: buildMessage(),
  diaryEntries: buildDiaryEntry(),
  events: buildEvent(),
  reminders: buildReminder(),
  tasks: buildTask(),
  generatedImages: { ...ownedRecord, prompt: 'A fox', imageKey: 'users/user-1/images/fox.png' },
  meetings: buildNewMeeting(ownedRecord),
  transcriptSegments: { ...ownedRecord, meetingId: 'record-1', index: 0, lines: [] },
  usageDays: usageDaySchema.parse({
    id: '2027-03-10',
    userId: TEST_USER_ID,
    date: '2027-03-10',
    chatCount: 30,
  }),
  supportRequests: { ...ownedRecord, priority: false, body: 'Help' },
};

let environment: RulesTestEnvironment;

/** Loads firestore.rules for the calling test file, and empties the database before each test. */
export function setUpRulesEnvironment(): void {
  beforeAll(async () => {
    // The SDK logs a warning for each denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `${PROJECT_ID}-${process.env.JEST_WORKER_ID}`,
      firestore: {
        host: LOOPBACK_HOST,
        port: FIRESTORE_PORT,
        rules: readFileSync('firestore.rules', 'utf8'),
      },
    });
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());
}

/** A client that is signed in as `userId`, or signed out for null. */
export function connectAs(userId: string | null): TestFirestore {
  const context = userId
    ? environment.authenticatedContext(userId)
    : environment.unauthenticatedContext();
  return context.firestore();
}

function getRecordPath(collection: CollectionName): string {
  return `${getCollectionPath(TEST_USER_ID, collection)}/${VALID_RECORDS[collection].id}`;
}

/** The document of the collection's valid record, as `userId` accesses it. */
export function getRecordRef(
  collection: CollectionName,
  userId: string | null = TEST_USER_ID,
): ReturnType<TestFirestore['doc']> {
  return connectAs(userId).doc(getRecordPath(collection));
}

/** Writes as the server does, bypassing the rules. */
export function seedDocument(path: string, data: object): Promise<void> {
  return environment.withSecurityRulesDisabled((context) =>
    context.firestore().doc(path).set(data),
  );
}

export function seedRecord(collection: CollectionName, overrides: object = {}): Promise<void> {
  return seedDocument(getRecordPath(collection), { ...VALID_RECORDS[collection], ...overrides });
}

/** Writes the collection's valid record with `overrides`, as its owner. */
export function writeRecord(collection: CollectionName, overrides: object = {}): Promise<void> {
  return getRecordRef(collection).set({ ...VALID_RECORDS[collection], ...overrides });
}
