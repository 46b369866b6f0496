import type { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import type { FakeBilling } from '../fakes/FakeBilling';
import type { FakeDeviceAuthenticator } from '../fakes/FakeDeviceAuthenticator';
import type { FakeHaptics } from '../fakes/FakeHaptics';
import type { FakeLinkOpener } from '../fakes/FakeLinkOpener';
import type { FakePushService } from '../fakes/FakePushService';

/** The fakes of the browser preview. A reload resets them. */
export interface DevControls {
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  deviceAuthenticator: FakeDeviceAuthenticator;
  haptics: FakeHaptics;
  linkOpener: FakeLinkOpener;
  pushService: FakePushService;
}

declare global {
  /** Set by the entry point, for end-to-end tests and the browser console. */
  var understoryDev: DevControls;
  /** If set before the page loads, runs before the app's first render. */
  var configureUnderstoryDev: ((controls: DevControls) => void) | undefined;
  /** If set before the page loads, replaces the development API URL. */
  var understoryApiUrl: string | undefined;
  /** If set before the page loads, enables crash reporting. */
  var understorySentryDsn: string | undefined;
}
