import type { Services } from '@/services/services';
import { buildOpenTasksQuery } from '@core/queries/tasks';
import { getUserMediaPrefix } from '@core/records/media-key';

import { clearPushToken } from '../alerts/push-token-thunks';
import { clearAlerts } from '../alerts/reconcile-alerts';
import { flushMutationQueue } from '../queue/queue-thunks';
import { finishRecording } from '../recording/recording-thunks';
import { clearUserStore, openUserStore, purgeUserStore } from '../store-registry';
import type { AppThunk } from '../types';

import { getDeletionState } from './deletion-state';

const FINAL_SYNC_TIMEOUT_MS = 5_000;

function waitWithTimeout(promise: Promise<unknown>, timeoutMs: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Removes what the phone shows of a user. Unsent data stays for that user's next sign-in. */
async function clearLocalData(services: Services, userId: string): Promise<void> {
  await clearUserStore(services, userId);
  await clearAlertsAndMediaCache(services, userId);
}

/** Removes everything that the phone holds of a user. */
async function purgeLocalData(services: Services, userId: string): Promise<void> {
  await purgeUserStore(services, userId);
  await clearAlertsAndMediaCache(services, userId);
  await services.files.deleteDirectory(getUserMediaPrefix(userId));
}

async function clearAlertsAndMediaCache(services: Services, userId: string): Promise<void> {
  await clearAlerts(services);
  await services.fileCache.deleteDirectory(getUserMediaPrefix(userId));
}

// A failed cleanup step must not keep the user signed in.
function reportCleanupFailure(error: unknown): void {
  console.warn('Session cleanup failed', error);
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, userId }) => {
    await dispatch(finishRecording());
    const finalSync = dispatch(clearPushToken()).then(() => dispatch(flushMutationQueue()));
    await waitWithTimeout(finalSync, FINAL_SYNC_TIMEOUT_MS).catch(reportCleanupFailure);
    await clearLocalData(services, userId).catch(reportCleanupFailure);
    await services.auth.signOut();
  };
}

/** Resolves to false, with the user still signed in, if the server did not confirm the deletion. */
export function deleteAccount(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { services, userId }) => {
    const deletionState = getDeletionState(services);
    await deletionState.write({ userId, isComplete: false });
    const result = await services.api.call('deleteAccount', null);
    if (!result.ok) return false;

    await dispatch(finishRecording());
    await purgeLocalData(services, userId).catch(reportCleanupFailure);
    await deletionState.write({ userId, isComplete: true });
    await services.auth.signOut();
    return true;
  };
}

/** Drops the state of a deletion that did not happen, which would make a revocation purge unsent data. */
export async function clearFailedDeletion(services: Services, userId: string): Promise<void> {
  const deletionState = getDeletionState(services);
  if ((await deletionState.read())?.userId !== userId) return;
  // The security rules refuse every read for a deleted account.
  const isAccountReadable = await services.records.fetchQuery(userId, buildOpenTasksQuery(1)).then(
    () => true,
    () => false,
  );
  if (isAccountReadable) await deletionState.write(null);
}

/** Cleans up after the server ends a session. That includes a deletion whose response the app missed. */
export async function clearRevokedSession(services: Services, userId: string): Promise<void> {
  const store = await openUserStore(services, userId);
  await store.dispatch(finishRecording());
  const deletionState = await getDeletionState(services).read();
  const removeLocalData = deletionState?.userId === userId ? purgeLocalData : clearLocalData;
  await removeLocalData(services, userId).catch(reportCleanupFailure);
}
