import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceSecurity } from './device-security';

const MAX_BLUR_INTENSITY = 1;

export const expoDeviceSecurity: DeviceSecurity = {
  async authenticateOwner(promptMessage) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
      const { success } = await authenticateAsync({ promptMessage });
      return success ? 'authenticated' : 'rejected';
    } catch (error) {
      console.warn('Local authentication failed', error);
      return 'rejected';
    }
  },

  setAppSwitcherProtection(isEnabled) {
    // Android takes its snapshot before JavaScript learns of the switch, so only FLAG_SECURE
    // conceals it. The flag also blocks screenshots.
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
