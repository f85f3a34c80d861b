import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './haptics';

export const expoHaptics: Haptics = {
  playImpact: () => void impactAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
