import { onRequest, type Request } from 'firebase-functions/https';
import { existsSync } from 'node:fs';
import { z } from 'zod';

import type { UploadConstraints } from '../../../functions/src/media/media-store';
import { computeSignature, diskMediaStore, getMediaPath } from '../../fakes/disk-media-store';

const querySchema = z.object({
  key: z.string(),
  expiresAtMs: z.coerce.number(),
  signature: z.string(),
});

function readConstraints(request: Request): UploadConstraints | null {
  if (request.method !== 'PUT') return null;
  return {
    contentType: request.get('Content-Type') ?? '',
    sizeBytes: Number(request.get('Content-Length')),
  };
}

/** Returns null if the URL has expired or its signature does not cover this request. */
function readAuthorizedKey(request: Request): string | null {
  const query = querySchema.safeParse(request.query).data;
  if (!query || query.expiresAtMs < Date.now()) return null;
  const expectedSignature = computeSignature(
    query.key,
    query.expiresAtMs,
    readConstraints(request),
  );
  return query.signature === expectedSignature ? query.key : null;
}

/** Answers the signed URLs of `diskMediaStore`. */
export const serveMedia = onRequest({ cors: true }, async (request, response) => {
  const key = readAuthorizedKey(request);
  const constraints = readConstraints(request);
  if (key === null) {
    response.sendStatus(403);
  } else if (constraints) {
    await diskMediaStore.put(key, request.rawBody, constraints.contentType);
    response.sendStatus(200);
  } else if (existsSync(getMediaPath(key))) {
    response.sendFile(getMediaPath(key), { dotfiles: 'allow' });
  } else {
    response.sendStatus(404);
  }
});
