import { HttpsError } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';

import type { RequestOf, ResponseOf } from '@core/api/callables';
import { DAILY_REFUSED_PROMPT_LIMIT } from '@core/limits';
import type { GeneratedImage } from '@core/records/generated-image';
import { buildMediaKey } from '@core/records/media-key';
import type { UsageDay } from '@core/records/usage-day';

import { releaseQuota, reserveQuota } from '../common/quota';
import { UserRepository } from '../common/repository';

import type { GenerationResult, ImageFile } from './image-generator';
import type { MediaDependencies } from './media-dependencies';

function assertRefusalsBelowLimit({ refusedPromptCount, date }: UsageDay): void {
  if (refusedPromptCount < DAILY_REFUSED_PROMPT_LIMIT) return;
  throw new HttpsError(
    'resource-exhausted',
    `refusedPromptCount reached its limit of ${DAILY_REFUSED_PROMPT_LIMIT} on ${date}`,
  );
}

/** Throws, and leaves no file, if a record with `imageId` exists or the account is deleted. */
async function storeImage(
  { mediaStore, getNow }: MediaDependencies,
  repository: UserRepository,
  { imageId, prompt }: RequestOf<'generateImage'>,
  { bytes, format }: ImageFile,
): Promise<GeneratedImage> {
  const { userId } = repository;
  // Not named after `imageId`: concurrent duplicates must not overwrite or delete each other's file.
  const imageKey = buildMediaKey(userId, 'images', `${randomUUID()}.${format}`);
  const image = { id: imageId, userId, prompt, imageKey, createdAt: getNow() };
  await mediaStore.put(imageKey, bytes, `image/${format}`);
  try {
    const ref = repository.getRef('generatedImages', imageId);
    await repository.commitBatch(repository.buildBatch().create(ref, image));
    return image;
  } catch (error) {
    await mediaStore.delete(imageKey);
    throw error;
  }
}

/** Resolves to null if the moderator or the generator refuses the prompt. */
async function createImage(
  dependencies: MediaDependencies,
  repository: UserRepository,
  request: RequestOf<'generateImage'>,
): Promise<GeneratedImage | null> {
  const verdict = await dependencies.promptModerator.classifyPrompt(request.prompt);
  const result: GenerationResult =
    verdict === 'allowed'
      ? await dependencies.imageGenerator.generateImage(request.prompt)
      : { ok: false, reason: verdict };
  if (result.ok) return storeImage(dependencies, repository, request, result.file);
  if (result.reason === 'refused') return null;
  throw new HttpsError('unavailable', `Generation of image ${request.imageId} failed`);
}

/** Counts only a stored image against the daily limit. A repeated `imageId` returns that image. */
export async function generateImage(
  dependencies: MediaDependencies,
  userId: string,
  request: RequestOf<'generateImage'>,
): Promise<ResponseOf<'generateImage'>> {
  const repository = new UserRepository(dependencies.firestore, userId);
  const storedImage = await repository.getRecord('generatedImages', request.imageId);
  if (storedImage) return { status: 'generated', image: storedImage };

  const now = dependencies.getNow();
  const profile = await repository.getProfile();
  // Reserved before moderation, so that a user at the limit cannot keep calling the model.
  const reservation = await reserveQuota(repository, profile, 'imageCount', now);
  try {
    assertRefusalsBelowLimit(reservation.usageDay);
    const image = await createImage(dependencies, repository, request);
    if (image) return { status: 'generated', image };
  } catch (error) {
    await releaseQuota(repository, reservation);
    // A concurrent call with the same `imageId` may have stored the image first.
    const concurrentImage = await repository.getRecord('generatedImages', request.imageId);
    if (!concurrentImage) throw error;
    return { status: 'generated', image: concurrentImage };
  }

  await releaseQuota(repository, reservation);
  await reserveQuota(repository, profile, 'refusedPromptCount', now);
  return { status: 'refused' };
}
