import * as logger from 'firebase-functions/logger';

import type { ContactSupportRequest } from '@core/api/account';
import { buildCreateMutation } from '@core/records/mutation';
import type { SupportRequest } from '@core/records/support-request';
import { isPremium } from '@core/records/user-profile';

import type { BaseDependencies } from '../common/dependencies';
import { reserveQuota } from '../common/quota';
import { UserRepository } from '../common/repository';

/** Stores a support request with the priority of the user's plan. A repeated `requestId` is stored once. */
export async function contactSupport(
  { firestore, getNow }: BaseDependencies,
  userId: string,
  { requestId, body }: ContactSupportRequest,
): Promise<SupportRequest> {
  const repository = new UserRepository(firestore, userId);
  const storedRequest = await repository.getRecord('supportRequests', requestId);
  if (storedRequest) return storedRequest;

  const now = getNow();
  const profile = await repository.getProfile();
  await reserveQuota(repository, profile, 'supportRequestCount', now);
  const priority = isPremium(profile, now);
  const supportRequest = { id: requestId, userId, body, priority, createdAt: now };
  await repository.commitMutations([buildCreateMutation('supportRequests', supportRequest)]);
  logger.info('Support request stored', { userId, requestId, priority });
  return supportRequest;
}
