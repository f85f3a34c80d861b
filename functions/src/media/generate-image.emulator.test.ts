import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import type { ResponseOf } from '@core/api/callables';
import type { UsageDay } from '@core/records/usage-day';
import { TEST_NOW } from '@core/testing/builders';

import { diskMediaStore, getMediaPath } from '../../../dev/fakes/disk-media-store';
import { fakeMediaDependencies } from '../../../dev/fakes/fake-media-dependencies';
import {
  callFunction,
  createTestUser,
  listRecords,
  seedUsage,
  type TestUser,
} from '../../../dev/testing/test-user';
import { getDeletedUserRef } from '../common/deleted-users';

import { generateImage } from './generate-image';
import type { MediaDependencies } from './media-dependencies';

const TODAY = '2027-03-10';

let user: TestUser;

function requestImage(
  overrides: Partial<MediaDependencies> = {},
  imageId: string = randomUUID(),
): Promise<ResponseOf<'generateImage'>> {
  const dependencies = { ...fakeMediaDependencies, getNow: () => TEST_NOW, ...overrides };
  return generateImage(dependencies, user.userId, { imageId, prompt: 'A cat' });
}

function getUsage(): Promise<UsageDay | null> {
  return user.repository.getRecord('usageDays', TODAY);
}

function listImageFiles(): Promise<string[]> {
  return readdir(getMediaPath(`users/${user.userId}/images`));
}

beforeEach(async () => {
  user = await createTestUser();
});

it('stores a record that names the image file', async () => {
  await requestImage({}, 'image-1');

  const [fileName] = await listImageFiles();
  expect(await listRecords(user, 'generatedImages')).toMatchObject([
    { id: 'image-1', prompt: 'A cat', imageKey: `users/${user.userId}/images/${fileName}` },
  ]);
});

it('yields exactly five images from ten concurrent requests', async () => {
  const results = await Promise.allSettled(
    Array.from({ length: 10 }, () =>
      callFunction(user, 'generateImage', { imageId: randomUUID(), prompt: 'A cat' }),
    ),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  expect(await listRecords(user, 'generatedImages')).toHaveLength(5);
});

it('limits a premium user too', async () => {
  user = await createTestUser({ plan: 'premium' });
  await seedUsage(user, TODAY, { imageCount: 5 });

  await expect(requestImage()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

it("resets the limit at midnight in the user's time zone", async () => {
  await seedUsage(user, TODAY, { imageCount: 5 });

  const response = await requestImage({ getNow: () => '2027-03-10T15:00:00.000Z' });

  expect(response.status).toBe('generated');
});

it('returns the stored image for a repeated imageId, even at the limit', async () => {
  await seedUsage(user, TODAY, { imageCount: 4 });
  const firstResponse = await requestImage({}, 'image-1');

  expect(await requestImage({}, 'image-1')).toEqual(firstResponse);
});

it('treats concurrent requests with one imageId as one', async () => {
  const [firstResponse, secondResponse] = await Promise.all([
    requestImage({}, 'image-1'),
    requestImage({}, 'image-1'),
  ]);

  expect(secondResponse).toEqual(firstResponse);
  expect(await listImageFiles()).toHaveLength(1);
  expect(await getUsage()).toMatchObject({ imageCount: 1 });
});

it.each<[string, Partial<MediaDependencies>]>([
  ['moderator', { promptModerator: { classifyPrompt: async () => 'refused' } }],
  [
    'generator',
    { imageGenerator: { generateImage: async () => ({ ok: false, reason: 'refused' }) } },
  ],
])('does not count a prompt that the %s refuses', async (_name, overrides) => {
  expect(await requestImage(overrides)).toEqual({ status: 'refused' });
  expect(await getUsage()).toMatchObject({ imageCount: 0, refusedPromptCount: 1 });
});

it.each<[string, Partial<MediaDependencies>]>([
  ['moderator', { promptModerator: { classifyPrompt: async () => 'unavailable' } }],
  [
    'generator',
    { imageGenerator: { generateImage: async () => ({ ok: false, reason: 'unavailable' }) } },
  ],
  [
    'media store',
    { mediaStore: { ...diskMediaStore, put: () => Promise.reject(new Error('put failed')) } },
  ],
])('does not count a failure of the %s', async (_name, overrides) => {
  await expect(requestImage(overrides)).rejects.toThrow('failed');
  expect(await getUsage()).toMatchObject({ imageCount: 0, refusedPromptCount: 0 });
});

it('stops serving a user after 50 refused prompts in a day', async () => {
  await seedUsage(user, TODAY, { refusedPromptCount: 50 });

  await expect(requestImage()).rejects.toMatchObject({ code: 'resource-exhausted' });
});

it('leaves no file when the account is deleted during generation', async () => {
  const request = requestImage({
    promptModerator: {
      async classifyPrompt() {
        await getDeletedUserRef(fakeMediaDependencies.firestore, user.userId).set({});
        return 'allowed';
      },
    },
  });

  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await listImageFiles()).toEqual([]);
});

it.each([
  ['a blank prompt', { imageId: 'image-1', prompt: '  ' }],
  ['a prompt of 1,001 characters', { imageId: 'image-1', prompt: 'a'.repeat(1_001) }],
  ['an imageId with a slash', { imageId: 'a/b', prompt: 'A cat' }],
])('rejects %s', async (_description, request) => {
  await expect(callFunction(user, 'generateImage', request)).rejects.toThrow('INVALID_ARGUMENT');
});
