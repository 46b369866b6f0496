import { randomUUID } from 'node:crypto';

import type { AppConfig } from '../../../frontend/src/platform/config';
import type { DateTimePickerComponent } from '../../../frontend/src/platform/DateTimePicker';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBilling } from './FakeBilling';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDatabaseService } from './FakeDatabaseService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDeviceAuthenticator } from './FakeDeviceAuthenticator';
import { FakeFileSharing } from './FakeFileSharing';
import { FakeHaptics } from './FakeHaptics';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeLiveUpdates } from './FakeLiveUpdates';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePushService } from './FakePushService';
import { FakeSecureStorage } from './FakeSecureStorage';

/** Every service but fetch, typed as its fake so that tests can reach the controls. */
export interface FakeServices {
  appLifecycle: FakeAppLifecycle;
  billing: FakeBilling;
  clipboard: FakeClipboard;
  clock: FakeClock;
  config: AppConfig;
  crashReporter: FakeCrashReporter;
  createId: () => string;
  databases: FakeDatabaseService;
  DateTimePicker: DateTimePickerComponent;
  deviceAuthenticator: FakeDeviceAuthenticator;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  linkOpener: FakeLinkOpener;
  liveUpdates: FakeLiveUpdates;
  networkMonitor: FakeNetworkMonitor;
  pushService: FakePushService;
  secureStorage: FakeSecureStorage;
}

export const FAKE_CONFIG: AppConfig = {
  apiUrl: 'https://api.understory.test',
  appVersion: '1.0.0',
  regionCode: 'US',
  sentryDsn: null,
  uses24HourClock: false,
};

export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return {
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(),
    clipboard: new FakeClipboard(),
    clock: new FakeClock(),
    config: FAKE_CONFIG,
    crashReporter: new FakeCrashReporter(),
    createId: () => randomUUID(),
    databases: new FakeDatabaseService(),
    DateTimePicker: FakeDateTimePicker,
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    fileSharing: new FakeFileSharing(),
    haptics: new FakeHaptics(),
    linkOpener: new FakeLinkOpener(),
    liveUpdates: new FakeLiveUpdates(),
    networkMonitor: new FakeNetworkMonitor(),
    pushService: new FakePushService(),
    secureStorage: new FakeSecureStorage(),
    ...overrides,
  };
}
