import { addDays } from 'date-fns';

import { buildCreateMutation } from '@core/records/mutation';
import { buildDiaryEntry, buildProfile, TEST_NOW, TEST_USER_ID } from '@core/testing/builders';
import { buildMeeting } from '@core/testing/meeting-builders';

import { diskMediaStore } from '../../../dev/fakes/disk-media-store';
import { fakeMediaDependencies } from '../../../dev/fakes/fake-media-dependencies';
import { createIsolatedFirestore } from '../../../dev/testing/isolated-firestore';
import { UserRepository } from '../common/repository';

import type { MediaDependencies } from './media-dependencies';
import { createUploadUrl } from './media-urls';
import { deleteOrphanedUploads } from './upload-checks';

const PHOTO_KEY = 'users/user-1/photos/a.jpg';
const AUDIO_KEY = 'users/user-1/audio/a.aac';

const deleteFile = jest.fn();
let dependencies: MediaDependencies;
let repository: UserRepository;

async function requestUpload(key: string): Promise<void> {
  await createUploadUrl(dependencies, TEST_USER_ID, { key, sizeBytes: 5 });
}

function runChecks(elapsedDays: number): Promise<void> {
  return deleteOrphanedUploads({
    ...dependencies,
    getNow: () => addDays(TEST_NOW, elapsedDays).toISOString(),
  });
}

beforeEach(async () => {
  deleteFile.mockReset();
  dependencies = {
    ...fakeMediaDependencies,
    firestore: createIsolatedFirestore(),
    mediaStore: { ...diskMediaStore, delete: deleteFile },
    getNow: () => TEST_NOW,
  };
  repository = new UserRepository(dependencies.firestore, TEST_USER_ID);
  await repository.commitMutations([buildCreateMutation('users', buildProfile())]);
});

it.each([PHOTO_KEY, AUDIO_KEY])('deletes %s after 21 days without a record', async (key) => {
  await requestUpload(key);

  await runChecks(21);

  expect(deleteFile.mock.calls).toEqual([[key]]);
});

it('keeps a file whose record may still arrive', async () => {
  await requestUpload(PHOTO_KEY);

  await runChecks(20);

  expect(deleteFile).not.toHaveBeenCalled();
});

it.each([
  [PHOTO_KEY, buildCreateMutation('diaryEntries', buildDiaryEntry({ photoKeys: [PHOTO_KEY] }))],
  [AUDIO_KEY, buildCreateMutation('meetings', buildMeeting({ audioKeys: [AUDIO_KEY] }))],
])('keeps %s when a record refers to it', async (key, mutation) => {
  await requestUpload(key);
  await repository.commitMutations([mutation]);

  await runChecks(21);

  expect(deleteFile).not.toHaveBeenCalled();
});

it('checks a file once', async () => {
  await requestUpload(PHOTO_KEY);
  await runChecks(21);

  await runChecks(22);

  expect(deleteFile).toHaveBeenCalledTimes(1);
});

it('repeats a deletion that failed', async () => {
  await requestUpload(PHOTO_KEY);
  deleteFile.mockRejectedValueOnce(new Error('Connection refused'));
  await Promise.allSettled([runChecks(21)]);

  await runChecks(22);

  expect(deleteFile).toHaveBeenCalledTimes(2);
});
