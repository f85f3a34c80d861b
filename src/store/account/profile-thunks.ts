import { buildCreateMutation, buildUpdateMutation } from '@core/records/mutation';
import type { ProfileNames, UserProfile } from '@core/records/user-profile';

import { enqueueMutations } from '../queue/queue-thunks';
import { selectProfile } from '../record-selectors';
import type { AppThunk } from '../types';

type OnboardingSettings = ProfileNames & Pick<UserProfile, 'language' | 'timeZone'>;
type ProfileSettings = OnboardingSettings &
  Pick<UserProfile, 'readRepliesAloud' | 'reviewBeforeSending' | 'pushToken'>;

export function createProfile(settings: OnboardingSettings): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, userId }) => {
    const profile: UserProfile = {
      ...settings,
      id: userId,
      userId,
      authSubject: userId,
      readRepliesAloud: false,
      reviewBeforeSending: false,
      pushToken: null,
      createdAt: services.getNow(),
    };
    return dispatch(enqueueMutations([buildCreateMutation('users', profile)]));
  };
}

export function updateProfile(changes: Partial<ProfileSettings>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const profile = selectProfile(getState());
    if (profile) await dispatch(enqueueMutations([buildUpdateMutation('users', profile, changes)]));
  };
}
