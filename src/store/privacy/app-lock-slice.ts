import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppLockState {
  /** The only persisted field: it belongs to this user on this phone. */
  isEnabled: boolean;
  /** The owner has authenticated since the app was last in the background. */
  isAuthenticated: boolean;
  /** `pending` opens the system's prompt as soon as the locked app is in the foreground. */
  promptStatus: 'pending' | 'open' | 'closed';
}

const initialState: AppLockState = {
  isEnabled: false,
  isAuthenticated: false,
  promptStatus: 'pending',
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLockToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isEnabled = isEnabled;
    },
    promptOpened(state) {
      state.promptStatus = 'open';
    },
    promptClosed(state, { payload }: PayloadAction<{ isAuthenticated: boolean }>) {
      state.promptStatus = 'closed';
      if (payload.isAuthenticated) state.isAuthenticated = true;
    },
    appBackgrounded(state) {
      state.isAuthenticated = false;
      // Android's passcode screen backgrounds the app; cancelling it must not open it again.
      if (state.promptStatus !== 'open') state.promptStatus = 'pending';
    },
  },
  selectors: {
    selectIsAppLockEnabled: (state) => state.isEnabled,
    selectIsAppLocked: (state) => state.isEnabled && !state.isAuthenticated,
    selectPromptStatus: (state) => state.promptStatus,
  },
});

export const { appLockToggled, promptOpened, promptClosed, appBackgrounded } = appLockSlice.actions;
export const { selectIsAppLockEnabled, selectIsAppLocked, selectPromptStatus } =
  appLockSlice.selectors;
