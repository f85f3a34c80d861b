import { FirebaseError } from 'firebase/app';
import { type Functions, httpsCallable } from 'firebase/functions';

import type { RequestOf, ResponseOf } from '@core/api/callables';
import { API_ERROR_CODES, type ApiErrorCode } from '@core/api/errors';

import type { ApiClient } from './api-client';

function getErrorCode(error: unknown): ApiErrorCode {
  const firebaseCode = error instanceof FirebaseError ? error.code : null;
  return API_ERROR_CODES.find((code) => firebaseCode === `functions/${code}`) ?? 'unavailable';
}

export function createFirebaseApiClient(functions: Functions): ApiClient {
  return {
    async call(name, request, options) {
      const callable = httpsCallable<RequestOf<typeof name>, ResponseOf<typeof name>>(
        functions,
        name,
        { timeout: options?.timeoutMs },
      );
      try {
        const { data } = await callable(request);
        return { ok: true, data };
      } catch (error) {
        return { ok: false, code: getErrorCode(error), message: String(error) };
      }
    },
  };
}
