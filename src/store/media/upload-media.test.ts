import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore, type TestStore } from '../testing/test-store';

import { uploadMedia } from './upload-media';

const KEY = 'users/user-1/photos/a.jpg';

let call: jest.Mock;
let files: InMemoryFileStore;
let testStore: TestStore;

function startUpload(signal = new AbortController().signal): Promise<string> {
  return testStore.store.dispatch(uploadMedia({ key: KEY, signal }));
}

beforeEach(async () => {
  jest.useFakeTimers();
  call = jest
    .fn()
    .mockResolvedValue({ ok: true, data: { url: 'signed-url', contentType: 'image/jpeg' } });
  files = new InMemoryFileStore([KEY]);
  testStore = await createTestStore({ api: { call }, files });
});

afterEach(() => testStore.close());

it("requests a URL for the file's size", async () => {
  await startUpload();

  expect(call).toHaveBeenCalledWith('createUploadUrl', { key: KEY, sizeBytes: 1_000 });
});

it('retries a failed transfer after 1, 2 and 4 seconds', async () => {
  const uploadFile = jest.spyOn(files, 'uploadFile').mockRejectedValue(new Error('Status 503'));

  void startUpload();
  await jest.advanceTimersByTimeAsync(7_000);

  expect(uploadFile).toHaveBeenCalledTimes(4);
});

it.each(['unavailable', 'resource-exhausted'])('retries after the error %s', async (code) => {
  call.mockResolvedValueOnce({ ok: false, code });

  const upload = startUpload();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(await upload).toBe('uploaded');
});

it('sends nothing while offline', async () => {
  testStore.setOnline(false);

  void startUpload();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(call).not.toHaveBeenCalled();
});

it('resumes as soon as the device reconnects', async () => {
  testStore.setOnline(false);
  const upload = startUpload();

  testStore.setOnline(true);

  expect(await upload).toBe('uploaded');
});

it('stops waiting when aborted', async () => {
  const controller = new AbortController();
  testStore.setOnline(false);
  const upload = startUpload(controller.signal);

  controller.abort();

  expect(await upload).toBe('aborted');
});

it('does not retry a file that the server rejects', async () => {
  call.mockResolvedValue({ ok: false, code: 'invalid-argument' });

  expect(await startUpload()).toBe('rejected');
});

it('does not retry a missing file', async () => {
  await files.deleteFile(KEY);

  expect(await startUpload()).toBe('rejected');
});
