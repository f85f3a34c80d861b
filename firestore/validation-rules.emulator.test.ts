import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';

import * as limits from '@core/limits';

import { getRecordRef, seedRecord, setUpRulesEnvironment, writeRecord } from './rules-environment';

const WRITABLE_COLLECTIONS = [
  'users',
  'diaryEntries',
  'events',
  'reminders',
  'tasks',
  'meetings',
] as const;

function buildText(length: number): string {
  return '가'.repeat(length);
}

function createListBuilder(prefix: string): (length: number) => string[] {
  return (length) => Array.from({ length }, (_, index) => `${prefix}${index}.bin`);
}

setUpRulesEnvironment();

describe.each(WRITABLE_COLLECTIONS)('%s', (collection) => {
  it.each([
    { userId: 'user-2' },
    { id: 'other-id' },
    { createdAt: 'yesterday' },
    { isAdmin: true },
  ])('denies a create with %j', (fields) => assertFails(writeRecord(collection, fields)));

  it('denies an update that changes the owner', async () => {
    await seedRecord(collection);

    await assertFails(getRecordRef(collection).update({ userId: 'user-2' }));
  });

  it('denies an update that removes a field', async () => {
    await seedRecord(collection);

    await assertFails(getRecordRef(collection).update({ createdAt: deleteField() }));
  });
});

describe.each([
  ['users', 'assistantName', limits.MAX_NAME_LENGTH, buildText],
  ['users', 'userCallName', limits.MAX_NAME_LENGTH, buildText],
  ['events', 'title', limits.MAX_TITLE_LENGTH, buildText],
  ['events', 'location', limits.MAX_TITLE_LENGTH, buildText],
  ['events', 'notes', limits.MAX_NOTES_LENGTH, buildText],
  ['reminders', 'text', limits.MAX_TITLE_LENGTH, buildText],
  ['tasks', 'title', limits.MAX_TITLE_LENGTH, buildText],
  ['tasks', 'notes', limits.MAX_NOTES_LENGTH, buildText],
  ['diaryEntries', 'rawText', limits.MAX_MESSAGE_LENGTH, buildText],
  ['diaryEntries', 'polishedText', limits.MAX_DIARY_TEXT_LENGTH, buildText],
  ['diaryEntries', 'photoKeys', limits.MAX_PHOTO_COUNT, createListBuilder('users/user-1/photos/')],
  ['diaryEntries', 'searchTokens', limits.MAX_SEARCH_TOKEN_COUNT, createListBuilder('')],
  ['meetings', 'title', limits.MAX_TITLE_LENGTH, buildText],
  [
    'meetings',
    'audioKeys',
    limits.MAX_MEETING_AUDIO_FILE_COUNT,
    createListBuilder('users/user-1/audio/'),
  ],
  ['meetings', 'durationSec', limits.MAX_MEETING_DURATION_SEC, Number],
] as const)('%s.%s has the limit %i', (collection, field, limit, buildValue) => {
  it('allows the limit', () =>
    assertSucceeds(writeRecord(collection, { [field]: buildValue(limit) })));

  it('denies one more', () =>
    assertFails(writeRecord(collection, { [field]: buildValue(limit + 1) })));
});

it.each([
  ['users', { timeZone: 'America/Argentina/Buenos_Aires', pushToken: 'token' }],
  ['events', { start: '2027-03-11T06:00:00.000Z', end: '2027-03-11T06:00:00.000Z' }],
  ['events', { allDay: true, startDate: '2027-03-11', endDate: '2027-03-12' }],
  ['events', { reminderOffsetMin: 15, reminderId: 'event-1-reminder' }],
  ['reminders', { status: 'cancelled', sourceEventId: 'event-1' }],
  ['tasks', { status: 'done', completedAt: '2027-03-11T06:00:00.000Z', dueDate: '2027-03-12' }],
  ['diaryEntries', { rawText: '', mood: 5 }],
] as const)('%s allows %j', (collection, fields) =>
  assertSucceeds(writeRecord(collection, fields)),
);

it.each([
  ['users', { assistantName: '' }],
  ['users', { authSubject: 'user-2' }],
  ['users', { language: 'fr' }],
  ['users', { timeZone: '' }],
  ['users', { readRepliesAloud: 'yes' }],
  ['events', { title: '' }],
  ['events', { title: '  ' }],
  ['events', { start: '2027-03-11T07:00:00.000Z', end: '2027-03-11T06:00:00.000Z' }],
  ['events', { start: '2027-03-11T05:00:00+09:00' }],
  ['events', { allDay: true }],
  ['events', { allDay: false, startDate: '2027-03-11', endDate: '2027-03-11' }],
  ['events', { allDay: true, startDate: '2027-03-12', endDate: '2027-03-11' }],
  ['events', { reminderOffsetMin: 7 }],
  ['reminders', { text: '' }],
  ['reminders', { fireAt: 1800000000 }],
  ['reminders', { status: 'snoozed' }],
  ['reminders', { sourceEventId: '../events' }],
  ['tasks', { title: 42 }],
  ['tasks', { priority: 'urgent' }],
  ['tasks', { dueDate: '2027-13-01' }],
  ['tasks', { status: 'archived' }],
  ['tasks', { searchTokens: 'report' }],
  ['diaryEntries', { date: '10/03/2027' }],
  ['diaryEntries', { mood: 6 }],
  ['diaryEntries', { mood: 2.5 }],
  ['diaryEntries', { photoKeys: ['users/user-2/photos/a.jpg'] }],
  ['diaryEntries', { photoKeys: ['users/user-1/photos/a.jpg', 'users/user-2/photos/a.jpg'] }],
  ['diaryEntries', { photoKeys: ['users/user-1/photos/../../user-2/photos/a.jpg'] }],
  ['diaryEntries', { photoKeys: ['users/user-1/photos/a.jpg,users/user-1/photos/b.jpg'] }],
  ['diaryEntries', { photoKeys: ['users/user-1/audio/a.aac'] }],
  ['meetings', { durationSec: -1 }],
  ['meetings', { audioKeys: ['users/user-2/audio/a.aac'] }],
] as const)('%s denies %j', (collection, fields) => assertFails(writeRecord(collection, fields)));
