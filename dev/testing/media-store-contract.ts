import { randomUUID } from 'node:crypto';

import type { MediaStore } from '../../functions/src/media/media-store';

const CONTENT = '0123456789';
const CONSTRAINTS = { contentType: 'image/jpeg', sizeBytes: 10 };

function putContent(url: string, body = CONTENT, contentType = 'image/jpeg'): Promise<Response> {
  return fetch(url, { method: 'PUT', headers: { 'Content-Type': contentType }, body });
}

async function signUrlInPast(minuteCount: number, signUrl: () => Promise<string>): Promise<string> {
  jest.useFakeTimers({ now: Date.now() - minuteCount * 60_000 });
  try {
    return await signUrl();
  } finally {
    jest.useRealTimers();
  }
}

/** Defines the tests that every `MediaStore` must pass. */
export function defineMediaStoreContract(getStore: () => MediaStore): void {
  let store: MediaStore;
  let prefix: string;
  let storedKey: string;
  let newKey: string;

  async function fetchKey(key: string, headers: Record<string, string> = {}): Promise<Response> {
    return fetch(await store.getUrl(key), { headers });
  }

  beforeEach(async () => {
    store = getStore();
    prefix = `users/${randomUUID()}/`;
    storedKey = `${prefix}photos/stored.jpg`;
    newKey = `${prefix}photos/new.jpg`;
    await store.put(storedKey, Buffer.from(CONTENT), 'image/jpeg');
  });

  afterEach(() => store.deleteByPrefix(prefix));

  describe('a read URL', () => {
    it('serves the stored bytes and type', async () => {
      const response = await fetchKey(storedKey);

      expect(await response.text()).toBe('0123456789');
      expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    });

    it('serves a byte range', async () => {
      const response = await fetchKey(storedKey, { Range: 'bytes=2-4' });

      expect(response.status).toBe(206);
      expect(await response.text()).toBe('234');
    });

    it('answers 404 for a missing key', async () => {
      expect((await fetchKey(newKey)).status).toBe(404);
    });

    it('does not serve another key', async () => {
      const url = await store.getUrl(newKey);

      expect((await fetch(url.replace('new.jpg', 'stored.jpg'))).status).toBe(403);
    });

    it('does not accept an upload', async () => {
      expect((await putContent(await store.getUrl(storedKey))).status).toBe(403);
    });

    it('has expired after 16 minutes', async () => {
      const url = await signUrlInPast(16, () => store.getUrl(storedKey));

      expect((await fetch(url)).status).toBe(403);
    });
  });

  describe('an upload URL', () => {
    it('stores a body of the signed size and type', async () => {
      await putContent(await store.createUploadUrl(newKey, CONSTRAINTS), 'abcdefghij');

      expect(await (await fetchKey(newKey)).text()).toBe('abcdefghij');
    });

    it.each([
      ['a larger body', '0123456789A', 'image/jpeg'],
      ['a smaller body', '012345678', 'image/jpeg'],
      ['another type', CONTENT, 'text/html'],
    ])('rejects %s', async (_description, body, contentType) => {
      const url = await store.createUploadUrl(newKey, CONSTRAINTS);

      expect((await putContent(url, body, contentType)).status).toBe(403);
    });

    it('does not write another key', async () => {
      const url = await store.createUploadUrl(newKey, CONSTRAINTS);

      expect((await putContent(url.replace('new.jpg', 'stored.jpg'))).status).toBe(403);
    });

    it('has expired after 16 minutes', async () => {
      const url = await signUrlInPast(16, () => store.createUploadUrl(newKey, CONSTRAINTS));

      expect((await putContent(url)).status).toBe(403);
    });
  });

  describe('delete', () => {
    it('removes the key', async () => {
      await store.delete(storedKey);

      expect((await fetchKey(storedKey)).status).toBe(404);
    });

    it('accepts a missing key', async () => {
      await expect(store.delete(newKey)).resolves.toBeUndefined();
    });
  });

  describe('deleteByPrefix', () => {
    it('removes nested keys', async () => {
      await store.deleteByPrefix(prefix);

      expect((await fetchKey(storedKey)).status).toBe(404);
    });

    it('keeps keys in a directory whose name only starts like the prefix', async () => {
      await store.deleteByPrefix(`${prefix}photo/`);

      expect((await fetchKey(storedKey)).status).toBe(200);
    });
  });
}
