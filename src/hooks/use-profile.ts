import { selectProfile } from '@/store/record-selectors';
import type { UserProfile } from '@core/records/user-profile';

import { useAppSelector } from './use-store';

/** The signed-in user's profile, for screens behind Onboarding. */
export function useProfile(): UserProfile {
  const profile = useAppSelector(selectProfile);
  if (!profile) throw new Error('useProfile was called for a user who has no profile');
  return profile;
}
