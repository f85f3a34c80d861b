import type { DiaryEntry } from '../records/diary-entry';
import type { CalendarEvent } from '../records/event';
import type { OwnedRecord } from '../records/fields';
import type { Message } from '../records/message';
import type { Reminder } from '../records/reminder';
import type { Task } from '../records/task';
import type { UserProfile } from '../records/user-profile';

export const TEST_USER_ID = 'user-1';
export const TEST_TIME_ZONE = 'Asia/Seoul';
/** Wednesday 2027-03-10 10:00 in `TEST_TIME_ZONE`. */
export const TEST_NOW = '2027-03-10T01:00:00.000Z';

function buildOwnedRecord(id: string): OwnedRecord {
  return { id, userId: TEST_USER_ID, createdAt: TEST_NOW };
}

export function buildProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  const userId = overrides.userId ?? TEST_USER_ID;
  return {
    ...buildOwnedRecord(userId),
    authSubject: userId,
    assistantName: 'Bomi',
    userCallName: 'Mina',
    language: 'en',
    timeZone: TEST_TIME_ZONE,
    readRepliesAloud: false,
    reviewBeforeSending: false,
    pushToken: null,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    ...buildOwnedRecord('event-1'),
    title: 'Dentist',
    start: '2027-03-11T05:00:00.000Z',
    end: '2027-03-11T06:00:00.000Z',
    allDay: false,
    startDate: null,
    endDate: null,
    location: null,
    notes: null,
    reminderOffsetMin: null,
    reminderId: null,
    searchTokens: [],
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    ...buildOwnedRecord('reminder-1'),
    text: 'Call Mom',
    fireAt: '2027-03-10T03:00:00.000Z',
    status: 'scheduled',
    sourceEventId: null,
    searchTokens: [],
    ...overrides,
  };
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return {
    ...buildOwnedRecord('task-1'),
    title: 'Finish the report',
    priority: 'medium',
    dueDate: null,
    notes: null,
    status: 'open',
    completedAt: null,
    sourceMeetingId: null,
    searchTokens: [],
    ...overrides,
  };
}

export function buildDiaryEntry(overrides: Partial<DiaryEntry> = {}): DiaryEntry {
  return {
    ...buildOwnedRecord('entry-1'),
    date: '2027-03-10',
    rawText: 'um I walked by the river',
    polishedText: 'I walked by the river.',
    mood: null,
    photoKeys: [],
    updatedAt: TEST_NOW,
    searchTokens: [],
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    ...buildOwnedRecord('message-1'),
    role: 'user',
    text: 'Dentist Thursday at 2pm',
    actionRefs: [],
    clarification: null,
    offeredDiaryEntryId: null,
    diaryEntryIds: [],
    cardStates: {},
    ...overrides,
  };
}
