import { updateProfile } from '../account/profile-thunks';
import { selectProfile } from '../record-selectors';
import type { AppThunk } from '../types';

/** Directs push messages to this phone, if it may show them and can receive them. */
export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if ((await services.notifications.getPermission()) !== 'granted') return;
    const pushToken = await services.push.registerToken();
    if (pushToken) await dispatch(updateProfile({ pushToken }));
  };
}

/** For sign-out. The token of the user's other phone stays. */
export function clearPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const savedToken = selectProfile(getState())?.pushToken;
    if (savedToken && savedToken === (await services.push.registerToken()))
      await dispatch(updateProfile({ pushToken: null }));
  };
}
