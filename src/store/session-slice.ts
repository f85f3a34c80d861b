import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SubscriptionStatus = 'loading' | 'ready' | 'error';

/** State that lasts until the app closes. */
interface SessionState {
  userId: string;
  isOnline: boolean;
  /** Unsent data could not be read from or written to the device. */
  hasStorageError: boolean;
  /** By query or record key. An absent key is `loading`. */
  subscriptionStatuses: Record<string, SubscriptionStatus>;
}

export function createSessionState(userId: string): SessionState {
  return { userId, isOnline: true, hasStorageError: false, subscriptionStatuses: {} };
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState: createSessionState(''),
  reducers: {
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
    },
    storageStatusChanged(state, { payload }: PayloadAction<{ hasError: boolean }>) {
      state.hasStorageError = payload.hasError;
    },
    subscriptionStatusChanged(
      state,
      { payload }: PayloadAction<{ key: string; status: SubscriptionStatus }>,
    ) {
      if (payload.status === 'loading') delete state.subscriptionStatuses[payload.key];
      else state.subscriptionStatuses[payload.key] = payload.status;
    },
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectIsOnline: (state) => state.isOnline,
    selectHasStorageError: (state) => state.hasStorageError,
    selectSubscriptionStatus: (state, key: string) => state.subscriptionStatuses[key] ?? 'loading',
  },
});

export const { connectivityChanged, storageStatusChanged, subscriptionStatusChanged } =
  sessionSlice.actions;
export const { selectUserId, selectIsOnline, selectHasStorageError, selectSubscriptionStatus } =
  sessionSlice.selectors;
