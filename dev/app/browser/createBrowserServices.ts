import { appLifecycle } from '../../../frontend/src/platform/appLifecycle';
import { clipboard } from '../../../frontend/src/platform/clipboard';
import { systemClock } from '../../../frontend/src/platform/clock';
import { type AppConfig, loadConfig } from '../../../frontend/src/platform/config';
import { createCrashReporter } from '../../../frontend/src/platform/crashReporter';
import { createId } from '../../../frontend/src/platform/createId';
import { sqliteDatabases } from '../../../frontend/src/platform/database';
import { createLiveUpdates } from '../../../frontend/src/platform/liveUpdates';
import { createNetworkMonitor } from '../../../frontend/src/platform/networkMonitor';
import type { Services } from '../../../frontend/src/platform/services';
import { getDevApiUrl } from '../devApiUrl';
import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeBilling } from '../fakes/FakeBilling';
import { FakeDeviceAuthenticator } from '../fakes/FakeDeviceAuthenticator';
import { FakeHaptics } from '../fakes/FakeHaptics';
import { FakeLinkOpener } from '../fakes/FakeLinkOpener';
import { FakePushService } from '../fakes/FakePushService';
import './preview.css';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileSharing } from './browserFileSharing';
import { browserSecureStorage } from './browserSecureStorage';
import type { DevControls } from './globals';

function installDevControls(): DevControls {
  const controls: DevControls = {
    appLifecycle: new FakeAppLifecycle(),
    billing: new FakeBilling(),
    deviceAuthenticator: new FakeDeviceAuthenticator(),
    haptics: new FakeHaptics(),
    linkOpener: new FakeLinkOpener(),
    pushService: new FakePushService(),
  };
  // Hiding the tab still counts as moving to the background.
  appLifecycle.subscribe((state) => {
    controls.appLifecycle.setState(state);
  });
  globalThis.understoryDev = controls;
  globalThis.configureUnderstoryDev?.(controls);
  return controls;
}

/** Builds the real services that a browser can run, and stand-ins for the others. */
export function createBrowserServices(): Services {
  const config: AppConfig = {
    ...loadConfig(),
    apiUrl: globalThis.understoryApiUrl ?? getDevApiUrl(location.hostname),
    sentryDsn: globalThis.understorySentryDsn ?? null,
  };

  return {
    ...installDevControls(),
    clipboard,
    clock: systemClock,
    config,
    crashReporter: createCrashReporter(config.sentryDsn),
    createId,
    databases: sqliteDatabases,
    DateTimePicker: BrowserDateTimePicker,
    fetch: (request) => fetch(request),
    fileSharing: browserFileSharing,
    liveUpdates: createLiveUpdates(config.apiUrl),
    networkMonitor: createNetworkMonitor(config.apiUrl),
    secureStorage: browserSecureStorage,
  };
}
