/**
 * Why a callable failed. The server throws an `HttpsError` with one of these codes; the app reports
 * every other failure, a lost connection included, as `unavailable`.
 */
export const API_ERROR_CODES = [
  'invalid-argument',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
  'unavailable',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

export type ApiResult<T> =
  { ok: true; data: T } | { ok: false; code: ApiErrorCode; message: string };
