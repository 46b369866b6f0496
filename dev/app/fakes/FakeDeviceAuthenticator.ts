import type { DeviceAuthenticator } from '../../../frontend/src/platform/deviceAuthenticator';

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  isEnrolled = true;
  shouldSucceed = true;
  isAppSwitcherProtected = false;
  readonly promptMessages: string[] = [];

  isAvailable(): Promise<boolean> {
    return Promise.resolve(this.isEnrolled);
  }

  authenticate(promptMessage: string): Promise<boolean> {
    this.promptMessages.push(promptMessage);
    return Promise.resolve(this.isEnrolled && this.shouldSucceed);
  }

  setAppSwitcherProtection(isEnabled: boolean): Promise<void> {
    this.isAppSwitcherProtected = isEnabled;
    return Promise.resolve();
  }
}
