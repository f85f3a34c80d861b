import { HttpsError } from 'firebase-functions/https';

import type { RequestOf, ResponseOf } from '@core/api/callables';
import { MAX_PHOTO_SIZE_BYTES } from '@core/limits';
import { type MediaKind, type ParsedMediaKey, parseMediaKey } from '@core/records/media-key';

import { reserveQuota } from '../common/quota';
import { UserRepository } from '../common/repository';
import type { MediaDependencies } from './media-dependencies';

// Above three hours at 128 kbit/s.
const MAX_AUDIO_SIZE_BYTES = 200 * 1024 * 1024;

interface UploadPolicy {
  maxSizeBytes: number;
  contentTypesByExtension: Record<string, string>;
}

// `images` has no policy: only the server writes generated images.
const UPLOAD_POLICIES: Partial<Record<MediaKind, UploadPolicy>> = {
  photos: { maxSizeBytes: MAX_PHOTO_SIZE_BYTES, contentTypesByExtension: { jpg: 'image/jpeg' } },
  audio: {
    maxSizeBytes: MAX_AUDIO_SIZE_BYTES,
    contentTypesByExtension: {
      aac: 'audio/aac',
      m4a: 'audio/mp4',
      wav: 'audio/wav',
      webm: 'audio/webm',
    },
  },
};

function requireOwnKey(userId: string, key: string): ParsedMediaKey {
  const parsedKey = parseMediaKey(userId, key);
  if (!parsedKey)
    throw new HttpsError('permission-denied', `key is not a media key of user ${userId}`);
  return parsedKey;
}

export async function createUploadUrl(
  { firestore, mediaStore, getNow }: MediaDependencies,
  userId: string,
  { key, sizeBytes }: RequestOf<'createUploadUrl'>,
): Promise<ResponseOf<'createUploadUrl'>> {
  const { kind, extension } = requireOwnKey(userId, key);
  const policy = UPLOAD_POLICIES[kind];
  const contentType = policy?.contentTypesByExtension[extension];
  if (!contentType)
    throw new HttpsError('invalid-argument', `A .${extension} file cannot be uploaded to ${kind}`);
  if (sizeBytes >= policy.maxSizeBytes)
    throw new HttpsError(
      'invalid-argument',
      `sizeBytes ${sizeBytes} is not below ${policy.maxSizeBytes}`,
    );

  const repository = new UserRepository(firestore, userId);
  await reserveQuota(repository, await repository.getProfile(), 'uploadCount', getNow());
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
