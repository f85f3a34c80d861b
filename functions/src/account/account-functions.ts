import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  contactSupportRequestSchema,
  redeemLoginCodeRequestSchema,
  redeemReceiptRequestSchema,
} from '@core/api/account';

import { defineUserCallable, parseRequest } from '../common/callable';

import { contactSupport } from './contact-support';
import { deleteAccount, type DeletionDependencies, purgeDeletedAccounts } from './delete-account';
import { redeemLoginCode } from './login-codes';
import { handleLoginRequest, type LoginDependencies } from './login-handler';
import { redeemReceipt, type SubscriptionDependencies } from './subscriptions';

const PURGE_TIMEOUT_SEC = 30 * 60;

export type AccountDependencies = LoginDependencies &
  SubscriptionDependencies &
  DeletionDependencies;

export function createAccountFunctions(getDependencies: () => AccountDependencies): object {
  return {
    // The function uses no cookies, so a request from another origin carries no authority.
    login: onRequest({ cors: true }, (request, response) =>
      handleLoginRequest(getDependencies(), request, response),
    ),
    redeemLoginCode: onCall(({ data }) =>
      redeemLoginCode(getDependencies(), parseRequest(redeemLoginCodeRequestSchema, data)),
    ),
    redeemReceipt: defineUserCallable(getDependencies, redeemReceiptRequestSchema, redeemReceipt),
    contactSupport: defineUserCallable(
      getDependencies,
      contactSupportRequestSchema,
      contactSupport,
    ),
    // Serves deleted users too, so the app can repeat a call whose response it missed.
    deleteAccount: onCall({ timeoutSeconds: PURGE_TIMEOUT_SEC }, ({ auth }) => {
      if (!auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');
      return deleteAccount(getDependencies(), auth.uid);
    }),
    purgeDeletedAccounts: onSchedule(
      { schedule: 'every 60 minutes', timeoutSeconds: PURGE_TIMEOUT_SEC },
      () => purgeDeletedAccounts(getDependencies()),
    ),
  };
}
