import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAuthenticator } from '../deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

test('is available with only a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);

  expect(await deviceAuthenticator.isAvailable()).toBe(true);
});

test('is unavailable without a screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthenticator.isAvailable()).toBe(false);
});

test('prompts with the passcode fallback enabled', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await deviceAuthenticator.authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test('resolves to false when the prompt is cancelled', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(false);
});

test('enables the app switcher protection of the platform', async () => {
  await deviceAuthenticator.setAppSwitcherProtection(true);

  expect(
    Platform.select<unknown>({
      android: ScreenCapture.preventScreenCaptureAsync,
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    }),
  ).toHaveBeenCalled();
});

test('disables the app switcher protection of the platform', async () => {
  await deviceAuthenticator.setAppSwitcherProtection(false);

  expect(
    Platform.select<unknown>({
      android: ScreenCapture.allowScreenCaptureAsync,
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
    }),
  ).toHaveBeenCalled();
});
