import {
  type LoopbackResponse,
  type LoopbackServer,
  startLoopbackServer,
} from '../../../dev/testing/loopback-server';

import type { MediaStore } from './media-store';
import { createS3MediaStore } from './s3-media-store';

const KEY = 'users/user-1/photos/a.jpg';

let server: LoopbackServer;

async function createStore(
  responsesByMethod: Record<string, LoopbackResponse>,
): Promise<MediaStore> {
  server = await startLoopbackServer(({ method }) => responsesByMethod[method] ?? { status: 405 });
  return createS3MediaStore({
    endpoint: `${server.url}/media`,
    accessKeyId: 'access-key',
    secretAccessKey: 'secret-key',
  });
}

afterEach(() => server.close());

it('signs the size and type of an upload', async () => {
  const store = await createStore({});

  const url = await store.createUploadUrl(KEY, { contentType: 'image/jpeg', sizeBytes: 10 });

  expect(new URL(url).searchParams.get('X-Amz-SignedHeaders')).toBe(
    'content-length;content-type;host',
  );
});

it('rejects a put that the server fails', async () => {
  const store = await createStore({ PUT: { status: 500 } });

  await expect(store.put(KEY, Buffer.from('photo'), 'image/jpeg')).rejects.toThrow('500');
});

it('rejects deleteByPrefix when the bucket is missing', async () => {
  const store = await createStore({ GET: { status: 404 } });

  await expect(store.deleteByPrefix('users/user-1/')).rejects.toThrow('does not exist');
});

it('rejects deleteByPrefix when an object is left', async () => {
  const store = await createStore({
    GET: { body: `<ListBucketResult><Contents><Key>${KEY}</Key></Contents></ListBucketResult>` },
    POST: {
      body: `<DeleteResult><Error><Key>${KEY}</Key><Code>AccessDenied</Code></Error></DeleteResult>`,
    },
  });

  await expect(store.deleteByPrefix('users/user-1/')).rejects.toThrow('were not deleted');
});
