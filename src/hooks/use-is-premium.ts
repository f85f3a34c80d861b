import { isPremium } from '@core/records/user-profile';

import { useNow } from './use-now';
import { useProfile } from './use-profile';

/** Turns false within a minute of the plan's expiry. */
export function useIsPremium(): boolean {
  return isPremium(useProfile(), useNow());
}
