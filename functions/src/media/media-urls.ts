import { HttpsError } from 'firebase-functions/https';

import type { RequestOf, ResponseOf } from '@core/api/callables';
import { MAX_PHOTO_SIZE_BYTES } from '@core/limits';
import { type ParsedMediaKey, parseMediaKey } from '@core/records/media-key';

import { reserveQuota } from '../common/quota';
import { UserRepository } from '../common/repository';

import type { MediaDependencies } from './media-dependencies';
import { scheduleUploadCheck } from './upload-checks';

// Three hours of audio take about 45 MB.
const MAX_AUDIO_SIZE_BYTES = 128 * 1024 * 1024;

// `images` has no policy: only the server writes generated images.
const UPLOAD_POLICIES = [
  {
    kind: 'photos',
    extension: 'jpg',
    contentType: 'image/jpeg',
    maxSizeBytes: MAX_PHOTO_SIZE_BYTES,
  },
  { kind: 'audio', extension: 'aac', contentType: 'audio/aac', maxSizeBytes: MAX_AUDIO_SIZE_BYTES },
] as const;

function requireOwnKey(userId: string, key: string): ParsedMediaKey {
  const parsedKey = parseMediaKey(userId, key);
  if (!parsedKey)
    throw new HttpsError('permission-denied', `key is not a media key of user ${userId}`);
  return parsedKey;
}

export async function createUploadUrl(
  dependencies: MediaDependencies,
  userId: string,
  { key, sizeBytes }: RequestOf<'createUploadUrl'>,
): Promise<ResponseOf<'createUploadUrl'>> {
  const { kind, extension } = requireOwnKey(userId, key);
  const policy = UPLOAD_POLICIES.find(
    (candidate) => candidate.kind === kind && candidate.extension === extension,
  );
  if (!policy)
    throw new HttpsError('invalid-argument', `A .${extension} file cannot be uploaded to ${kind}`);
  const { contentType, maxSizeBytes } = policy;
  if (sizeBytes >= maxSizeBytes)
    throw new HttpsError('invalid-argument', `sizeBytes ${sizeBytes} is not below ${maxSizeBytes}`);

  const { firestore, mediaStore, getNow } = dependencies;
  const repository = new UserRepository(firestore, userId);
  await reserveQuota(repository, await repository.getProfile(), 'uploadCount', getNow());
  await scheduleUploadCheck(dependencies, userId, key);
  return { url: await mediaStore.createUploadUrl(key, { contentType, sizeBytes }), contentType };
}

export async function getMediaUrls(
  { mediaStore }: MediaDependencies,
  userId: string,
  { keys }: RequestOf<'getMediaUrls'>,
): Promise<ResponseOf<'getMediaUrls'>> {
  for (const key of keys) requireOwnKey(userId, key);
  return { urls: await Promise.all(keys.map((key) => mediaStore.getUrl(key))) };
}
