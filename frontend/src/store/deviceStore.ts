import { createStore, type StoreApi } from 'zustand/vanilla';

import { type CalendarDate, getLocalDate } from '../domain/calendarDate';
import type { Clock } from '../platform/clock';
import type { NotificationPermission } from '../platform/pushService';
import type { Services } from '../platform/services';

const CLOCK_INTERVAL_MS = 10_000;

export interface DeviceState {
  isOnline: boolean;
  /** The device time at the last clock check. Select a derived value, as this changes often. */
  now: Date;
  today: CalendarDate;
  /** Undefined until it has been read. */
  notificationPermission?: NotificationPermission;
}

export type DeviceStore = StoreApi<DeviceState>;

function readClock(clock: Clock): Pick<DeviceState, 'now' | 'today'> {
  const now = clock.getCurrentTime();
  return { now, today: getLocalDate(now) };
}

export function createDeviceStore(clock: Clock): DeviceStore {
  return createStore<DeviceState>(() => ({ isOnline: true, ...readClock(clock) }));
}

/** Keeps store current across midnight, resumption and connection changes. Returns the stop function. */
export function monitorDevice(store: DeviceStore, services: Services): () => void {
  function refreshClock(): void {
    store.setState(readClock(services.clock));
  }

  function refreshPermission(): void {
    services.pushService.getPermission().then(
      (notificationPermission) => {
        store.setState({ notificationPermission });
      },
      (error: unknown) => {
        services.crashReporter.reportError(error, { operation: 'reminders' });
      },
    );
  }

  refreshPermission();
  const timer = setInterval(refreshClock, CLOCK_INTERVAL_MS);
  const stopLifecycle = services.appLifecycle.subscribe((state) => {
    refreshClock();
    if (state === 'active') refreshPermission();
  });
  const stopNetwork = services.networkMonitor.subscribe((isOnline) => {
    store.setState({ isOnline });
  });
  return () => {
    clearInterval(timer);
    stopLifecycle();
    stopNetwork();
  };
}
