import { createStore, type StoreApi } from 'zustand/vanilla';

import { getErrorCode } from '../api/apiError';
import type { AccountApi } from '../api/client';
import type { Services } from '../platform/services';
import type { SyncContext } from '../sync/context';
import { reportTimezone } from '../sync/reportTimezone';
import { syncAccount } from '../sync/syncAccount';
import { createSyncLoop, type SyncLoop } from '../sync/syncLoop';
import { readSyncState } from '../sync/syncState';
import type { DeviceStore } from './deviceStore';

export interface SyncStatus {
  /** The number of rows pulled since the account was opened. */
  pulledRowCount: number;
  hasLastPassFailed: boolean;
}

export interface AccountSync extends SyncLoop {
  statusStore: StoreApi<SyncStatus>;
}

type AccountContext = SyncContext & { api: AccountApi; token: string };

/** Syncs on reconnection, on foreground and when the server announces a change. */
function subscribeToTriggers(
  loop: SyncLoop,
  context: AccountContext,
  services: Services,
  deviceStore: DeviceStore,
): (() => void)[] {
  async function handleLiveUpdate(version: number | null): Promise<void> {
    // After a failed read the pass runs, and reports the error if it persists.
    const state = await readSyncState(context.database.orm).catch(() => undefined);
    if (version !== state?.cursor) await loop.syncNow();
  }

  return [
    deviceStore.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) void loop.syncNow();
    }),
    services.appLifecycle.subscribe((state) => {
      if (state !== 'inactive') void loop.syncNow();
    }),
    services.liveUpdates.connect(context.token, (version) => void handleLiveUpdate(version)),
  ];
}

export function startAccountSync(
  context: AccountContext,
  services: Services,
  deviceStore: DeviceStore,
): AccountSync {
  const statusStore = createStore<SyncStatus>(() => ({
    pulledRowCount: 0,
    hasLastPassFailed: false,
  }));

  const loop = createSyncLoop({
    isOnline: () => deviceStore.getState().isOnline,
    runPass: async () => {
      await syncAccount(context, (rowCount) => {
        statusStore.setState((status) => ({ pulledRowCount: status.pulledRowCount + rowCount }));
      });
      await reportTimezone(context.api, context.database, services.clock.getTimezone());
      statusStore.setState({ hasLastPassFailed: false });
    },
    onFailure: (error, failureCount) => {
      statusStore.setState({ hasLastPassFailed: true });
      // One report per outage, not one per retry.
      if (failureCount > 1) return;
      services.crashReporter.reportError(error, { operation: 'sync', code: getErrorCode(error) });
    },
  });
  const subscriptions = subscribeToTriggers(loop, context, services, deviceStore);
  void loop.syncNow();

  return {
    ...loop,
    statusStore,
    stop: () => {
      loop.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
