import { appLifecycle } from './appLifecycle';
import { unavailableBilling } from './billing';
import { clipboard } from './clipboard';
import { systemClock } from './clock';
import type { AppConfig } from './config';
import { createCrashReporter } from './crashReporter';
import { createId } from './createId';
import { sqliteDatabases } from './database';
import { DateTimePicker } from './DateTimePicker';
import { deviceAuthenticator } from './deviceAuthenticator';
import { createFileSharing } from './fileSharing';
import { haptics } from './haptics';
import { linkOpener } from './linkOpener';
import { createLiveUpdates } from './liveUpdates';
import { createNetworkMonitor } from './networkMonitor';
import { createPushService } from './pushService';
import { secureStorage } from './secureStorage';
import type { Services } from './services';

/** Builds the services of a phone. Call it once: it configures process-wide libraries. */
export function createDeviceServices(config: AppConfig): Services {
  return {
    // First, so that a failure while building another service is reported.
    crashReporter: createCrashReporter(config.sentryDsn),
    appLifecycle,
    billing: unavailableBilling,
    clipboard,
    clock: systemClock,
    config,
    createId,
    databases: sqliteDatabases,
    DateTimePicker,
    deviceAuthenticator,
    fetch: (request) => fetch(request),
    fileSharing: createFileSharing(),
    haptics,
    linkOpener,
    liveUpdates: createLiveUpdates(config.apiUrl),
    networkMonitor: createNetworkMonitor(config.apiUrl),
    pushService: createPushService(),
    secureStorage,
  };
}
