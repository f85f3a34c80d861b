import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

import { expoDeviceSecurity } from './expo-device-security';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

it.each([
  [SecurityLevel.SECRET, { success: true }, 'authenticated'],
  [SecurityLevel.SECRET, { success: false, error: 'user_cancel' }, 'rejected'],
  [SecurityLevel.SECRET, { success: false, error: 'not_available' }, 'rejected'],
  [SecurityLevel.NONE, { success: false, error: 'passcode_not_set' }, 'unavailable'],
] as const)('maps security level %d and result %j to %s', async (level, result, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await expoDeviceSecurity.authenticateOwner('Confirm')).toBe(expected);
});

it.each([
  ['ios', enableAppSwitcherProtectionAsync],
  ['android', preventScreenCaptureAsync],
] as const)(
  'conceals the window with the call that %s supports',
  async (platform, expectedCall) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await expoDeviceSecurity.setAppSwitcherProtection(true);

    expect(expectedCall).toHaveBeenCalledTimes(1);
  },
);
