import type { Services } from '@/services/services';
import { getUserMediaPrefix } from '@core/records/media-key';

import { flushMutationQueue } from '../queue/queue-thunks';
import { finishRecording } from '../recording/recording-thunks';
import { clearUserStore, purgeUserStore } from '../store-registry';
import type { AppThunk } from '../types';
import { getDeletionState } from './deletion-state';

const SIGN_OUT_FLUSH_TIMEOUT_MS = 5_000;

/** Removes what the phone shows of a user. Unsent data stays for that user's next sign-in. */
async function clearLocalData(services: Services, userId: string): Promise<void> {
  await clearUserStore(services, userId);
  await clearAlarmsAndMediaCache(services, userId);
}

/** Removes everything that the phone holds of a user. */
async function purgeLocalData(services: Services, userId: string): Promise<void> {
  await purgeUserStore(services, userId);
  await clearAlarmsAndMediaCache(services, userId);
  await services.files.deleteDirectory(getUserMediaPrefix(userId));
}

async function clearAlarmsAndMediaCache(services: Services, userId: string): Promise<void> {
  await services.fileCache.deleteDirectory(getUserMediaPrefix(userId));
}

// A failed cleanup must not leave the user signed in on a closed store.
function reportCleanupFailure(error: unknown): void {
  console.warn('Removing local user data failed', error);
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, userId }) => {
    await dispatch(finishRecording());
    const timeout = new Promise((resolve) => setTimeout(resolve, SIGN_OUT_FLUSH_TIMEOUT_MS));
    await Promise.race([dispatch(flushMutationQueue()), timeout]);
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

/** Cleans up after the server ends a session. That includes a deletion whose response the app missed. */
export async function clearRevokedSession(services: Services, userId: string): Promise<void> {
  const deletionState = await getDeletionState(services).read();
  const removeLocalData = deletionState?.userId === userId ? purgeLocalData : clearLocalData;
  await removeLocalData(services, userId).catch(reportCleanupFailure);
}
