import type { AppLifecycle } from './appLifecycle';
import type { Billing } from './billing';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { AppConfig } from './config';
import type { CrashReporter } from './crashReporter';
import type { DatabaseService } from './database';
import type { DateTimePickerComponent } from './DateTimePicker';
import type { DeviceAuthenticator } from './deviceAuthenticator';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { LinkOpener } from './linkOpener';
import type { LiveUpdates } from './liveUpdates';
import type { NetworkMonitor } from './networkMonitor';
import type { PushService } from './pushService';
import type { SecureStorage } from './secureStorage';

/** Everything that the app needs from the device. An entry point builds it and passes it to App. */
export interface Services {
  appLifecycle: AppLifecycle;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  config: AppConfig;
  crashReporter: CrashReporter;
  createId: () => string;
  databases: DatabaseService;
  DateTimePicker: DateTimePickerComponent;
  deviceAuthenticator: DeviceAuthenticator;
  fetch: (request: Request) => Promise<Response>;
  fileSharing: FileSharing;
  haptics: Haptics;
  linkOpener: LinkOpener;
  liveUpdates: LiveUpdates;
  networkMonitor: NetworkMonitor;
  pushService: PushService;
  secureStorage: SecureStorage;
}
