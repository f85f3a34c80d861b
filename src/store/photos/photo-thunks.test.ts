import {
  buildCreateMutation,
  buildDeleteMutation,
  buildUpdateMutation,
  type Mutation,
} from '@core/records/mutation';
import { buildDiaryEntry } from '@core/testing/builders';

import { enqueueMutations } from '../queue/queue-thunks';
import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore, type TestStore } from '../testing/test-store';

import { attachPhoto, deleteLocalPhoto, uploadPhoto } from './photo-thunks';
import { draftPhotosDiscarded } from './photos-slice';

const KEY = 'users/user-1/photos/id-1.jpg';
const ENTRY = buildDiaryEntry({ photoKeys: [KEY] });

let encodePhoto: jest.Mock;
let files: InMemoryFileStore;
let fileCache: InMemoryFileStore;
let testStore: TestStore;

function listStatuses(): string[] {
  return testStore.store.getState().photos.localPhotos.map(({ status }) => status);
}

function enqueueMutation(mutation: Mutation): Promise<void> {
  return testStore.store.dispatch(enqueueMutations([mutation]));
}

beforeEach(async () => {
  let idCount = 0;
  encodePhoto = jest.fn().mockResolvedValue('file:///encoded.jpg');
  files = new InMemoryFileStore();
  fileCache = new InMemoryFileStore();
  testStore = await createTestStore({
    api: { call: jest.fn().mockResolvedValue({ ok: true, data: {} }) },
    createId: () => `id-${++idCount}`,
    photoPicker: { pickPhotos: jest.fn(), encodePhoto },
    files,
    fileCache,
  });
  await testStore.store.dispatch(attachPhoto('file:///original.heic'));
});

afterEach(() => testStore.close());

describe('a photo in a draft', () => {
  it('is stored under its key', () => {
    expect([...files.paths]).toEqual([KEY]);
  });

  it('is not queued when another entry is saved', async () => {
    await enqueueMutation(buildCreateMutation('diaryEntries', buildDiaryEntry()));

    expect(listStatuses()).toEqual(['draft']);
  });

  it('is queued when it is added to an existing entry', async () => {
    await enqueueMutation(
      buildUpdateMutation('diaryEntries', buildDiaryEntry(), { photoKeys: [KEY] }),
    );

    expect(listStatuses()).toEqual(['queued']);
  });

  it('is discarded with its draft', () => {
    testStore.store.dispatch(draftPhotosDiscarded([KEY]));

    expect(listStatuses()).toEqual(['discarded']);
  });

  it('is kept when a later photo is unreadable', async () => {
    encodePhoto.mockRejectedValue(new Error('Decoding failed'));

    expect(await testStore.store.dispatch(attachPhoto('file:///damaged.jpg'))).toBeNull();
    expect(listStatuses()).toEqual(['draft']);
  });

  it('leaves nothing when it is deleted', async () => {
    await testStore.store.dispatch(deleteLocalPhoto(KEY));

    expect([...files.paths]).toEqual([]);
    expect(listStatuses()).toEqual([]);
  });
});

describe('a photo in a saved entry', () => {
  beforeEach(() => enqueueMutation(buildCreateMutation('diaryEntries', ENTRY)));

  it('is still queued after a restart', async () => {
    await testStore.restart();

    expect(listStatuses()).toEqual(['queued']);
  });

  it('is still queued after a later draft is discarded', () => {
    testStore.store.dispatch(draftPhotosDiscarded([KEY]));

    expect(listStatuses()).toEqual(['queued']);
  });

  it('is still queued after an edit of the text', async () => {
    await enqueueMutation(buildUpdateMutation('diaryEntries', ENTRY, { polishedText: 'Edited' }));

    expect(listStatuses()).toEqual(['queued']);
  });

  it.each<[string, Mutation]>([
    ['it is removed', buildUpdateMutation('diaryEntries', ENTRY, { photoKeys: [] })],
    ['the entry is deleted', buildDeleteMutation('diaryEntries', ENTRY.id)],
  ])('is discarded when %s', async (_description, mutation) => {
    await enqueueMutation(mutation);

    expect(listStatuses()).toEqual(['discarded']);
  });

  it('moves from the queue to the cache once uploaded', async () => {
    await testStore.store.dispatch(uploadPhoto(KEY, new AbortController().signal));

    expect([...fileCache.paths]).toEqual([KEY]);
    expect(listStatuses()).toEqual([]);
  });

  it('is still queued after an aborted upload', async () => {
    await testStore.store.dispatch(uploadPhoto(KEY, AbortSignal.abort()));

    expect(listStatuses()).toEqual(['queued']);
  });
});
