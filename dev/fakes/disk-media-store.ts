import { createHmac } from 'node:crypto';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join, sep } from 'node:path';

import {
  type MediaStore,
  SIGNED_URL_LIFETIME_SEC,
  type UploadConstraints,
} from '../../functions/src/media/media-store';
import { DEV_HOST } from '../dev-host';
import { getFunctionsUrl } from '../emulator-config';
import { PROJECT_ROOT } from '../project-root';

const MEDIA_DIRECTORY = join(PROJECT_ROOT, '.local', 'media');
const SIGNING_SECRET = 'doran-dev-media';

export function getMediaPath(key: string): string {
  const path = join(MEDIA_DIRECTORY, key);
  if (!path.startsWith(MEDIA_DIRECTORY + sep))
    throw new Error(`key ${key} is outside ${MEDIA_DIRECTORY}`);
  return path;
}

/** `constraints` is null for a read. */
export function computeSignature(
  key: string,
  expiresAtMs: number,
  constraints: UploadConstraints | null,
): string {
  const payload = JSON.stringify([
    key,
    expiresAtMs,
    constraints?.contentType,
    constraints?.sizeBytes,
  ]);
  return createHmac('sha256', SIGNING_SECRET).update(payload).digest('hex');
}

function buildSignedUrl(key: string, constraints: UploadConstraints | null): string {
  const expiresAtMs = Date.now() + SIGNED_URL_LIFETIME_SEC * 1_000;
  const signature = computeSignature(key, expiresAtMs, constraints);
  const query = new URLSearchParams({ key, expiresAtMs: String(expiresAtMs), signature });
  return `${getFunctionsUrl(DEV_HOST)}/serveMedia?${query}`;
}

/** Keeps files under .local/media. The dev function `serveMedia` answers its signed URLs. */
export const diskMediaStore: MediaStore = {
  async put(key, bytes) {
    const path = getMediaPath(key);
    await mkdir(dirname(path), { recursive: true });
    await writeFile(path, bytes);
  },
  getUrl: async (key) => buildSignedUrl(key, null),
  createUploadUrl: async (key, constraints) => buildSignedUrl(key, constraints),
  delete: (key) => rm(getMediaPath(key), { force: true }),
  deleteByPrefix: (prefix) => rm(getMediaPath(prefix), { force: true, recursive: true }),
};
