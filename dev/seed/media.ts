import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { buildMediaKey } from '@core/records/media-key';

import { generateImage } from '../../functions/src/media/generate-image';
import { diskMediaStore } from '../fakes/disk-media-store';
import { fakeMediaDependencies } from '../fakes/fake-media-dependencies';
import { renderIllustration } from '../fakes/illustration/render-illustration';
import type { TestUser } from '../testing/test-user';

import type { SeedContext } from './seed-context';

const IMAGE_PROMPTS = [
  { en: 'A hot-air balloon over mountains at sunrise', ko: '새벽 산 위를 나는 열기구' },
  { en: 'A sailboat on the sea at sunset', ko: '노을 지는 바다 위의 돛단배' },
  { en: 'A cat above the city at night', ko: '서울 야경 앞에 앉은 고양이' },
  { en: 'A flower meadow in summer', ko: '여름날 꽃이 가득한 들판' },
];

/** Stores an illustration of `description` as a diary photo of `user`, and returns its key. */
export async function seedPhoto({ userId }: TestUser, description: string): Promise<string> {
  const key = buildMediaKey(userId, 'photos', `${randomUUID()}.png`);
  await diskMediaStore.put(key, await renderIllustration(description), 'image/png');
  return key;
}

/** Generates one image a day, ending today. */
export async function seedImages({ user, language, now }: SeedContext): Promise<void> {
  await Promise.all(
    IMAGE_PROMPTS.map((prompts, dayOffset) => {
      const getNow = (): string => subDays(now, dayOffset).toISOString();
      const request = { imageId: randomUUID(), prompt: prompts[language] };
      return generateImage({ ...fakeMediaDependencies, getNow }, user.userId, request);
    }),
  );
}
