import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https';
import { z } from 'zod';

import { assertUserNotDeleted } from './deleted-users';
import type { BaseDependencies } from './dependencies';

export function parseRequest<Request>(schema: z.ZodType<Request>, data: unknown): Request {
  const result = schema.safeParse(data);
  if (!result.success) throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  return result.data;
}

/** Defines a callable that validates its request and serves only a signed-in, undeleted user. */
export function defineUserCallable<Dependencies extends BaseDependencies, Request, Response>(
  getDependencies: () => Dependencies,
  schema: z.ZodType<Request>,
  handleRequest: (
    dependencies: Dependencies,
    userId: string,
    request: Request,
  ) => Promise<Response>,
  options: CallableOptions = {},
): CallableFunction<unknown, Promise<Response>> {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
    const request = parseRequest(schema, data);
    const dependencies = getDependencies();
    await assertUserNotDeleted(dependencies.firestore, auth.uid);
    return handleRequest(dependencies, auth.uid, request);
  });
}
