import { i18n } from '@/i18n/i18n';
import type { AuthenticationResult } from '@/services/device-security/device-security';

import type { AppThunk } from '../types';

import {
  appLockToggled,
  promptClosed,
  promptOpened,
  selectIsAppLocked,
  selectPromptStatus,
} from './app-lock-slice';

export function authenticateOwner(): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { services }) => {
    if (selectPromptStatus(getState()) === 'open') return 'rejected';
    dispatch(promptOpened());
    const result = await services.deviceSecurity.authenticateOwner(
      i18n.t('privacy.appLock.prompt'),
    );
    dispatch(promptClosed({ isAuthenticated: result === 'authenticated' }));
    // Removing the screen lock takes the passcode, and without one the app could never unlock.
    if (result === 'unavailable') dispatch(appLockToggled(false));
    return result;
  };
}

/** Opens the prompt once for each launch or return from the background. */
export function openPendingPrompt(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectIsAppLocked(getState()) && selectPromptStatus(getState()) === 'pending') {
      await dispatch(authenticateOwner());
    }
  };
}

/** Turning the lock on or off both require the owner. */
export function setAppLockEnabled(isEnabled: boolean): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch) => {
    const result = await dispatch(authenticateOwner());
    if (result === 'authenticated') dispatch(appLockToggled(isEnabled));
    return result;
  };
}
