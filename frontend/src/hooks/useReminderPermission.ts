import type { NotificationPermission } from '../platform/pushService';
import { useDeviceState } from './useDeviceState';
import { useRuntime } from './useRuntime';

export interface ReminderPermission {
  /** Undefined while it loads. It is read again whenever the app returns to the foreground. */
  permission: NotificationPermission | undefined;
  /** Shows the system prompt if it is still allowed; resolves to true when granted. Never rejects. */
  requestPermission: () => Promise<boolean>;
  openSettings: () => void;
}

export function useReminderPermission(): ReminderPermission {
  const { deviceStore, services } = useRuntime();
  const { crashReporter, linkOpener, pushService } = services;

  async function requestPermission(): Promise<boolean> {
    try {
      const notificationPermission = await pushService.requestPermission();
      deviceStore.setState({ notificationPermission });
      return notificationPermission === 'granted';
    } catch (error) {
      crashReporter.reportError(error, { operation: 'reminders' });
      return false;
    }
  }

  return {
    permission: useDeviceState((state) => state.notificationPermission),
    requestPermission,
    openSettings: () => void linkOpener.openSettings(),
  };
}
