import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** State that lasts until the app closes. */
export interface SessionState {
  userId: string;
  isOnline: boolean;
  /** Unsent data could not be read from or written to the device. */
  hasStorageError: boolean;
  failedSubscriptions: Record<string, true>;
}

export function createSessionState(userId: string): SessionState {
  return { userId, isOnline: true, hasStorageError: false, failedSubscriptions: {} };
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
    subscriptionFailed(state, { payload: key }: PayloadAction<string>) {
      state.failedSubscriptions[key] = true;
    },
    subscriptionFailureCleared(state, { payload: key }: PayloadAction<string>) {
      delete state.failedSubscriptions[key];
    },
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectIsOnline: (state) => state.isOnline,
    selectHasStorageError: (state) => state.hasStorageError,
    selectHasSubscriptionFailed: (state, key: string) => key in state.failedSubscriptions,
  },
});

export const {
  connectivityChanged,
  storageStatusChanged,
  subscriptionFailed,
  subscriptionFailureCleared,
} = sessionSlice.actions;
export const { selectUserId, selectIsOnline, selectHasStorageError, selectHasSubscriptionFailed } =
  sessionSlice.selectors;
