import { createHash } from 'node:crypto';

/** SHA-256 in base64url, which is both PKCE's challenge format and a valid document id. */
export function computeDigest(text: string): string {
  return createHash('sha256').update(text).digest('base64url');
}
