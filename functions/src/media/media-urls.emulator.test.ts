import {
  callFunction,
  createTestUser,
  listRecords,
  type TestUser,
} from '../../../dev/testing/test-user';

const FOREIGN_KEY = 'users/user-2/photos/a.jpg';

let user: TestUser;

beforeEach(async () => {
  user = await createTestUser();
});

it.each(['photos/a.jpg', 'audio/a.aac'])('reads back an upload to %s', async (path) => {
  const key = `users/${user.userId}/${path}`;
  const { url, contentType } = await callFunction(user, 'createUploadUrl', { key, sizeBytes: 5 });
  await fetch(url, { method: 'PUT', headers: { 'Content-Type': contentType }, body: 'bytes' });

  const { urls } = await callFunction(user, 'getMediaUrls', { keys: [key] });

  expect(await (await fetch(String(urls[0]))).text()).toBe('bytes');
});

it('counts an upload URL against the daily limit', async () => {
  await callFunction(user, 'createUploadUrl', {
    key: `users/${user.userId}/photos/a.jpg`,
    sizeBytes: 5,
  });

  expect(await listRecords(user, 'usageDays')).toMatchObject([{ uploadCount: 1 }]);
});

it.each([
  ['a photo of 10 MB', 'photos/a.jpg', 10_485_760],
  ['audio of 128 MB', 'audio/a.aac', 134_217_728],
  ['an empty file', 'photos/a.jpg', 0],
  ['a web page', 'photos/a.html', 5],
  ['a generated image', 'images/a.jpg', 5],
])('refuses to upload %s', async (_description, path, sizeBytes) => {
  const request = { key: `users/${user.userId}/${path}`, sizeBytes };

  await expect(callFunction(user, 'createUploadUrl', request)).rejects.toThrow('INVALID_ARGUMENT');
});

it("refuses to upload to another user's key", async () => {
  const request = { key: FOREIGN_KEY, sizeBytes: 5 };

  await expect(callFunction(user, 'createUploadUrl', request)).rejects.toThrow('PERMISSION_DENIED');
});

it("refuses to read a batch that includes another user's key", async () => {
  const keys = [`users/${user.userId}/photos/a.jpg`, FOREIGN_KEY];

  await expect(callFunction(user, 'getMediaUrls', { keys })).rejects.toThrow('PERMISSION_DENIED');
});

it('refuses a caller who is signed out', async () => {
  await expect(callFunction(null, 'getMediaUrls', { keys: [FOREIGN_KEY] })).rejects.toThrow(
    'UNAUTHENTICATED',
  );
});
