import type { DeviceSecurity } from '@/services/device-security/device-security';

import { readPreviewSetting } from './preview-settings';

/** Returns the preview setting `deviceAuthentication` if it is set, and otherwise asks in a dialog. */
export const webDeviceSecurity: DeviceSecurity = {
  async authenticateOwner(promptMessage) {
    const result = readPreviewSetting('deviceAuthentication');
    if (result === 'authenticated' || result === 'rejected' || result === 'unavailable')
      return result;
    const isConfirmed = confirm(
      `${promptMessage}\n\nOn a phone, this asks for biometrics or the passcode.`,
    );
    return isConfirmed ? 'authenticated' : 'rejected';
  },
  async setAppSwitcherProtection() {},
};
