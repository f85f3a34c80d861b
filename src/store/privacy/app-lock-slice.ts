import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface AppLockState {
  /** The only persisted field: it belongs to this user on this phone. */
  isEnabled: boolean;
  /** The owner has authenticated since the app was last in the background. */
  isAuthenticated: boolean;
  isPromptOpen: boolean;
}

const initialState: AppLockState = {
  isEnabled: false,
  isAuthenticated: false,
  isPromptOpen: false,
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    appLockToggled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isEnabled = isEnabled;
    },
    promptOpened(state) {
      state.isPromptOpen = true;
    },
    promptClosed(state, { payload }: PayloadAction<{ isAuthenticated: boolean }>) {
      state.isPromptOpen = false;
      state.isAuthenticated ||= payload.isAuthenticated;
    },
    appBackgrounded(state) {
      state.isAuthenticated = false;
    },
  },
  selectors: {
    selectIsAppLockEnabled: (state) => state.isEnabled,
    selectIsAppLocked: (state) => state.isEnabled && !state.isAuthenticated,
    selectIsPromptOpen: (state) => state.isPromptOpen,
  },
});

export const { appLockToggled, promptOpened, promptClosed, appBackgrounded } = appLockSlice.actions;
export const { selectIsAppLockEnabled, selectIsAppLocked, selectIsPromptOpen } =
  appLockSlice.selectors;
