import { buildUpdateMutation } from '@core/records/mutation';

import { enqueueMutations } from '../queue/queue-thunks';
import { selectProfile } from '../record-selectors';
import type { AppThunk } from '../types';

function savePushToken(pushToken: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile)
      await dispatch(enqueueMutations([buildUpdateMutation('users', profile, { pushToken })]));
  };
}

/** Directs push messages to this phone, if it may show them and can receive them. */
export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    if ((await services.notifications.getPermission()) !== 'granted') return;
    const token = await services.push.registerToken();
    if (token) await dispatch(savePushToken(token));
  };
}

/** For sign-out. The token of the user's other phone stays. */
export function clearPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const savedToken = selectProfile(getState())?.pushToken;
    if (savedToken && savedToken === (await services.push.registerToken()))
      await dispatch(savePushToken(null));
  };
}
