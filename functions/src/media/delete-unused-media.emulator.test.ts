import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { buildDiaryEntry } from '@core/testing/builders';

import { diskMediaStore } from '../../../dev/fakes/disk-media-store';
import { createTestUser, seedRecords, type TestUser } from '../../../dev/testing/test-user';

import { deleteUnusedMedia } from './delete-unused-media';

const mediaStore = { ...diskMediaStore, delete: jest.fn() };

let user: TestUser;
let firstKey: string;
let secondKey: string;

async function writeEntry(photoKeys: string[]): Promise<DocumentSnapshot> {
  await seedRecords(user, 'diaryEntries', [buildDiaryEntry({ id: 'entry-1', photoKeys })]);
  return user.repository.getRef('diaryEntries', 'entry-1').get();
}

beforeEach(async () => {
  mediaStore.delete.mockClear();
  user = await createTestUser();
  firstKey = `users/${user.userId}/photos/first.jpg`;
  secondKey = `users/${user.userId}/photos/second.jpg`;
});

it('deletes every photo of a deleted entry', async () => {
  const before = await writeEntry([firstKey, secondKey]);
  await before.ref.delete();

  await deleteUnusedMedia(mediaStore, before);

  expect(mediaStore.delete.mock.calls).toEqual([[firstKey], [secondKey]]);
});

it('deletes only the photo that an edit removed', async () => {
  const before = await writeEntry([firstKey, secondKey]);
  const after = await writeEntry([secondKey]);

  await deleteUnusedMedia(mediaStore, before, after);

  expect(mediaStore.delete.mock.calls).toEqual([[firstKey]]);
});

it('keeps a photo that a later write put back', async () => {
  const before = await writeEntry([firstKey]);
  const after = await writeEntry([]);
  await writeEntry([firstKey]);

  await deleteUnusedMedia(mediaStore, before, after);

  expect(mediaStore.delete).not.toHaveBeenCalled();
});

it("never deletes another user's file", async () => {
  const before = await writeEntry([
    'users/user-2/photos/a.jpg',
    `users/${user.userId}/../user-2/photos/a.jpg`,
  ]);
  await before.ref.delete();

  await deleteUnusedMedia(mediaStore, before);

  expect(mediaStore.delete).not.toHaveBeenCalled();
});
