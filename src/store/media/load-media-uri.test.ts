import { InMemoryFileStore } from '../testing/in-memory-file-store';
import { createTestStore, type TestStore } from '../testing/test-store';

import { loadMediaUri } from './load-media-uri';

let call: jest.Mock;
let downloadFile: jest.SpyInstance;
let testStore: TestStore;

function loadUri(key: string): Promise<string | null> {
  return testStore.store.dispatch(loadMediaUri(key));
}

beforeEach(async () => {
  const fileCache = new InMemoryFileStore();
  downloadFile = jest.spyOn(fileCache, 'downloadFile');
  call = jest.fn(async (_name, { keys }: { keys: string[] }) => ({
    ok: true,
    data: { urls: keys.map((key) => `signed-${key}`) },
  }));
  testStore = await createTestStore({
    api: { call },
    files: new InMemoryFileStore(['unsent.jpg']),
    fileCache,
  });
});

afterEach(() => testStore.close());

it('returns a photo that is waiting for upload without a request', async () => {
  expect(await loadUri('unsent.jpg')).toBe('file:///unsent.jpg');
  expect(call).not.toHaveBeenCalled();
});

it('returns an earlier download while offline', async () => {
  await loadUri('a.jpg');

  testStore.setOnline(false);

  expect(await loadUri('a.jpg')).toBe('file:///a.jpg');
});

it('returns null offline for a file that was never downloaded', async () => {
  testStore.setOnline(false);

  expect(await loadUri('a.jpg')).toBeNull();
});

it('requests the URLs of concurrent loads in one call', async () => {
  await Promise.all([loadUri('a.jpg'), loadUri('b.jpg')]);

  expect(call.mock.calls).toEqual([['getMediaUrls', { keys: ['a.jpg', 'b.jpg'] }]]);
});

it('splits more than 200 concurrent loads into several calls', async () => {
  await Promise.all(Array.from({ length: 201 }, (_, index) => loadUri(`${index}.jpg`)));

  expect(call.mock.calls.map(([, { keys }]) => keys.length)).toEqual([200, 1]);
});

it('downloads each key once, from its own URL', async () => {
  await Promise.all([loadUri('a.jpg'), loadUri('b.jpg'), loadUri('a.jpg')]);

  expect(downloadFile.mock.calls).toEqual([
    ['signed-a.jpg', 'a.jpg'],
    ['signed-b.jpg', 'b.jpg'],
  ]);
});

it('returns null for a key that the server lacks', async () => {
  downloadFile.mockRejectedValue(new Error('Status 404'));

  expect(await loadUri('a.jpg')).toBeNull();
});

it('does not cache a failure', async () => {
  call.mockResolvedValueOnce({ ok: false, code: 'unavailable' });
  await loadUri('a.jpg');

  expect(await loadUri('a.jpg')).toBe('file:///a.jpg');
});
