import { buildCreateMutation, buildUpdateMutation } from '@core/records/mutation';
import { buildDiaryEntry, buildMessage } from '@core/testing/builders';

import { documentsReceived } from '../cache/collection-cache';
import { flushMutationQueue } from '../queue/queue-thunks';
import { selectRecord } from '../record-selectors';
import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore, type TestStore } from '../testing/test-store';
import type { AppStore } from '../types';

import { draftChanged, selectDiaryDraft } from './diary-drafts-slice';
import { createDiaryEntry, deleteDiaryEntry, updateDiaryEntry } from './diary-thunks';

const PHOTO_KEY = 'users/user-1/photos/a.jpg';
const ENTRY = buildDiaryEntry({ photoKeys: [PHOTO_KEY] });
const DRAFT = { target: { id: ENTRY.id }, changes: { polishedText: 'Half a sentence' } };
const DOCUMENTS = [
  buildCreateMutation('diaryEntries', ENTRY),
  buildCreateMutation('messages', buildMessage({ id: 'linked', diaryEntryIds: [ENTRY.id] })),
  buildCreateMutation('messages', buildMessage({ id: 'unlinked', diaryEntryIds: ['entry-2'] })),
];
let testStore: TestStore;
let store: AppStore;

beforeEach(async () => {
  testStore = await createTestStore({ fileCache: new InMemoryFileStore([PHOTO_KEY]) });
  store = testStore.store;
  testStore.gateway.applyMutations(DOCUMENTS);
  store.dispatch(documentsReceived(DOCUMENTS));
});
afterEach(() => testStore.close());

it('createDiaryEntry stores a searchable entry without a transcript', async () => {
  await store.dispatch(
    createDiaryEntry({ date: '2027-03-09', polishedText: 'Snow', mood: 5, photoKeys: [] }),
  );
  await store.dispatch(flushMutationQueue());

  expect(testStore.gateway.listRecords('diaryEntries').at(-1)).toMatchObject({
    rawText: '',
    searchTokens: ['snow'],
  });
});

it('updateDiaryEntry keeps a field that another device changed', async () => {
  testStore.gateway.applyMutations([buildUpdateMutation('diaryEntries', ENTRY, { mood: 5 })]);

  await store.dispatch(updateDiaryEntry(ENTRY, { polishedText: 'Edited.' }));
  await store.dispatch(flushMutationQueue());

  expect(testStore.gateway.listRecords('diaryEntries')).toMatchObject([
    { polishedText: 'Edited.', mood: 5 },
  ]);
});

describe('deleteDiaryEntry', () => {
  it('removes a message that contains the entry at once, offline too', async () => {
    testStore.setOnline(false);

    await store.dispatch(deleteDiaryEntry(ENTRY.id));

    expect(selectRecord(store.getState(), 'messages', 'linked')).toBeNull();
  });

  it('keeps the other messages', async () => {
    await store.dispatch(deleteDiaryEntry(ENTRY.id));
    await store.dispatch(flushMutationQueue());

    expect(testStore.gateway.listRecords('messages')).toMatchObject([{ id: 'unlinked' }]);
  });

  it('discards the draft of the entry', async () => {
    store.dispatch(draftChanged(DRAFT));

    await store.dispatch(deleteDiaryEntry(ENTRY.id));

    expect(selectDiaryDraft(store.getState(), DRAFT.target)).toBeNull();
  });
});

it.each([
  ['removing a photo', updateDiaryEntry(ENTRY, { photoKeys: [] })],
  ['deleting its entry', deleteDiaryEntry(ENTRY.id)],
])('%s deletes the cached file of the photo', async (_name, thunk) => {
  await store.dispatch(thunk);

  expect(await testStore.services.fileCache.getFileInfo(PHOTO_KEY)).toBeNull();
});

describe('a draft', () => {
  it('survives a relaunch', async () => {
    store.dispatch(draftChanged(DRAFT));

    const relaunchedStore = await testStore.restart();

    expect(selectDiaryDraft(relaunchedStore.getState(), DRAFT.target)).toEqual(DRAFT);
  });

  it('is removed when its edits are reverted', () => {
    store.dispatch(draftChanged(DRAFT));

    store.dispatch(draftChanged({ ...DRAFT, changes: {} }));

    expect(selectDiaryDraft(store.getState(), DRAFT.target)).toBeNull();
  });
});
