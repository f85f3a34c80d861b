import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';

import {
  getRecordRef,
  seedRecord,
  setUpRulesEnvironment,
  VALID_RECORDS,
  writeRecord,
} from './rules-environment';

const FUTURE_INSTANT = '2099-01-01T00:00:00.000Z';
const EXPIRED_PLAN = { plan: 'premium', premiumUntil: '2020-01-01T00:00:00.000Z' };

setUpRulesEnvironment();

describe('no client write grants premium', () => {
  const grants = [{ plan: 'premium' }, { premiumUntil: FUTURE_INSTANT }];

  it.each(grants)('denies a new profile with %j', (fields) =>
    assertFails(writeRecord('users', fields)),
  );

  it.each(grants)('denies an update with %j', async (fields) => {
    await seedRecord('users');

    await assertFails(getRecordRef('users').update(fields));
  });

  it.each([
    ['extending', FUTURE_INSTANT],
    ['clearing', null],
    ['removing', deleteField()],
  ])('denies %s the end of an expired plan', async (_action, premiumUntil) => {
    await seedRecord('users', EXPIRED_PLAN);

    await assertFails(getRecordRef('users').update({ premiumUntil }));
  });

  it('still lets a user with a plan change settings', async () => {
    await seedRecord('users', EXPIRED_PLAN);

    await assertSucceeds(getRecordRef('users').update({ language: 'ko', assistantName: '봄이' }));
  });
});

describe.each([
  ['grants premium', 'users', { plan: 'premium' }],
  ['resets usage', 'usageDays', { chatCount: 0 }],
  ['claims priority', 'supportRequests', { priority: true }],
] as const)('a write that %s', (_effect, collection, fields) => {
  beforeEach(() => seedRecord(collection));

  it('is denied as a merge', () =>
    assertFails(getRecordRef(collection).set(fields, { merge: true })));

  it('is denied as an overwrite', () => assertFails(writeRecord(collection, fields)));

  it('is denied as a delete and a create in one batch', async () => {
    const ref = getRecordRef(collection);
    const batch = ref.firestore
      .batch()
      .delete(ref)
      .set(ref, { ...VALID_RECORDS[collection], ...fields });

    await assertFails(batch.commit());
  });
});

describe('messages', () => {
  beforeEach(() => seedRecord('messages'));

  it('allows setting card states', () =>
    assertSucceeds(
      getRecordRef('messages').update({ cardStates: { 0: 'undone', 12: 'overlapAccepted' } }),
    ));

  it.each([
    { text: 'Forged' },
    { role: 'assistant' },
    { cardStates: { 0: 'other' } },
    { cardStates: { first: 'undone' } },
    { cardStates: 'undone' },
  ])('denies an update with %j', (fields) => assertFails(getRecordRef('messages').update(fields)));
});

describe('diaryEntries', () => {
  beforeEach(() => seedRecord('diaryEntries'));

  it('allows editing polishedText', () =>
    assertSucceeds(getRecordRef('diaryEntries').update({ polishedText: 'Edited' })));

  it('denies editing rawText', () =>
    assertFails(getRecordRef('diaryEntries').update({ rawText: 'Edited' })));
});

describe('meetings', () => {
  const results = [
    { status: 'processing' },
    { status: 'ready' },
    { progress: 1 },
    { leaseExpiresAt: FUTURE_INSTANT },
    { summary: 'Forged' },
    { keyPoints: ['Forged'] },
    { decisions: ['Forged'] },
    { todos: ['Forged'] },
    { error: 'audio' },
  ];

  it.each(results)('denies a new meeting with %j', (fields) =>
    assertFails(writeRecord('meetings', fields)),
  );

  it.each(results)('denies an update with %j', async (fields) => {
    await seedRecord('meetings');

    await assertFails(getRecordRef('meetings').update(fields));
  });

  it('allows finishing a recording', async () => {
    await seedRecord('meetings');

    await assertSucceeds(
      getRecordRef('meetings').update({
        status: 'uploading',
        durationSec: 180,
        audioKeys: ['users/user-1/audio/a.aac'],
      }),
    );
  });

  it('allows renaming a processed meeting', async () => {
    await seedRecord('meetings', { status: 'ready', summary: 'Notes' });

    await assertSucceeds(getRecordRef('meetings').update({ title: 'Launch planning' }));
  });

  it.each([{ status: 'uploading' }, { audioKeys: ['users/user-1/audio/a.aac'] }])(
    'denies %j once processing has begun',
    async (fields) => {
      await seedRecord('meetings', { status: 'processing' });

      await assertFails(getRecordRef('meetings').update(fields));
    },
  );
});
