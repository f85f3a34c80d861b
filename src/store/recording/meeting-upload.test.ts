import { buildDeleteMutation } from '@core/records/mutation';
import { buildMeeting } from '@core/testing/meeting-builders';

import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore, type TestStore } from '../testing/test-store';

import { deleteMeeting } from './meeting-thunks';
import { queueMeetingUpload, startMeetingUploads } from './meeting-upload';
import { selectPendingUploads, selectUploadState, uploadRetryRequested } from './recording-slice';

const KEYS = ['users/user-1/audio/meeting-1-0.aac', 'users/user-1/audio/meeting-1-1.aac'];
const MEETING = buildMeeting({ audioKeys: KEYS });

let testStore: TestStore;
let files: InMemoryFileStore;
let callables: Record<string, jest.Mock>;
let stopUploads: () => void;

async function queueUpload(): Promise<void> {
  await testStore.store.dispatch(queueMeetingUpload(MEETING));
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  files = new InMemoryFileStore(KEYS);
  callables = {
    createUploadUrl: jest
      .fn()
      .mockResolvedValue({ ok: true, data: { url: 'signed-url', contentType: 'audio/aac' } }),
    processMeeting: jest.fn().mockResolvedValue({ ok: true, data: { status: 'ready' } }),
  };
  testStore = await createTestStore({
    files,
    api: { call: (name, request) => callables[name](request) },
  });
  stopUploads = startMeetingUploads(testStore.store);
});

afterEach(async () => {
  stopUploads();
  await testStore.close();
});

it('requests processing once, after every file is uploaded', async () => {
  const uploadedPathsAtCall: string[][] = [];
  callables.processMeeting.mockImplementation(async () => {
    uploadedPathsAtCall.push([...files.uploadedPaths]);
    return { ok: true };
  });

  await queueUpload();

  expect(uploadedPathsAtCall).toEqual([KEYS]);
});

it('deletes the local audio once the server has accepted the meeting', async () => {
  await queueUpload();

  expect([...files.paths]).toEqual([]);
});

it('keeps the local audio while the processing request gets no answer', async () => {
  callables.processMeeting.mockResolvedValue({ ok: false, code: 'unavailable' });

  await queueUpload();

  expect([...files.paths]).toEqual(KEYS);
});

it('reports progress across files', async () => {
  jest
    .spyOn(files, 'uploadFile')
    .mockResolvedValueOnce()
    .mockImplementationOnce((_path, { onProgress }) => new Promise(() => onProgress?.(0.5)));

  await queueUpload();

  expect(selectUploadState(testStore.store.getState(), 'meeting-1')).toEqual({
    status: 'running',
    fraction: 0.75,
  });
});

it('uploads a meeting recorded offline on reconnecting', async () => {
  testStore.setOnline(false);
  await queueUpload();

  testStore.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(files.uploadedPaths).toEqual(KEYS);
});

it('uploads nothing for a meeting deleted while waiting', async () => {
  testStore.setOnline(false);
  await queueUpload();

  await testStore.store.dispatch(deleteMeeting(MEETING));
  testStore.setOnline(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(files.uploadedPaths).toEqual([]);
});

it('recreates a record that the server lacks rather than lose its audio', async () => {
  callables.processMeeting.mockImplementationOnce(async () => {
    testStore.gateway.applyMutations([buildDeleteMutation('meetings', 'meeting-1')]);
    return { ok: false, code: 'not-found' };
  });

  await queueUpload();

  expect(testStore.gateway.listRecords('meetings')).toEqual([MEETING]);
});

describe('after the second file fails', () => {
  beforeEach(async () => {
    jest
      .spyOn(files, 'uploadFile')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('Upload returned status 500'));
    await queueUpload();
  });

  it('keeps all the local audio', () => {
    expect([...files.paths]).toEqual(KEYS);
  });

  it('reports the failure', () => {
    expect(selectUploadState(testStore.store.getState(), 'meeting-1')).toEqual({
      status: 'failed',
    });
  });

  it('finishes by itself after a delay', async () => {
    await jest.advanceTimersByTimeAsync(1_000);

    expect(selectPendingUploads(testStore.store.getState())).toEqual({});
  });

  it('finishes at once on Retry', async () => {
    testStore.store.dispatch(uploadRetryRequested('meeting-1'));
    await jest.advanceTimersByTimeAsync(0);

    expect(selectPendingUploads(testStore.store.getState())).toEqual({});
  });

  it('sends only that file after a relaunch', async () => {
    stopUploads();
    stopUploads = startMeetingUploads(await testStore.restart());
    await jest.advanceTimersByTimeAsync(0);

    expect(files.uploadedPaths).toEqual([KEYS[1]]);
  });
});
