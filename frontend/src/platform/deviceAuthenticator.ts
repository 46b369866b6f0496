import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

export interface DeviceAuthenticator {
  /** Resolves to whether the device has a passcode, a fingerprint or face recognition set up. */
  isAvailable(): Promise<boolean>;
  /**
   * Shows the system prompt, which falls back to the passcode, and resolves to whether it
   * succeeded. While it shows, the app is `inactive` on iOS and can be `background` on Android.
   */
  authenticate(promptMessage: string): Promise<boolean>;
  /** Hides the app's content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

const MAXIMUM_BLUR_INTENSITY = 1;

export const deviceAuthenticator: DeviceAuthenticator = {
  async isAvailable() {
    return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
  },

  async authenticate(promptMessage) {
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success;
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },
};
