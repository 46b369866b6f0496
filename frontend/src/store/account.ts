import type { QueryClient } from '@tanstack/react-query';

import { type AccountApi, createAccountApi, type SessionEndReason } from '../api/client';
import type { ServerRow, WritableEntity } from '../api/types';
import type { Services } from '../platform/services';
import type { AccountDatabase } from '../storage/accountDatabase';
import { writeValue } from '../storage/keyValueQueries';
import { drafts, type KeyValueTable, settings } from '../storage/schema';
import type { SyncContext } from '../sync/context';
import { type RowChange, saveChange } from '../sync/saveChange';
import { storeServerRows } from '../sync/storeServerRows';
import { type AccountSync, startAccountSync } from './accountSync';
import type { DeviceStore } from './deviceStore';
import { createQueryCache } from './queryCache';

export interface Credentials {
  token: string;
  userId: string;
}

/** One signed-in account. Each write resolves after the mounted queries show its result. */
export interface Account extends Credentials, SyncContext {
  api: AccountApi;
  queryClient: QueryClient;
  sync: AccountSync;
  saveChange: <E extends WritableEntity>(change: RowChange<E>) => Promise<void>;
  storeRows: (rows: ServerRow[]) => Promise<void>;
  /** Stores the member's unsent text. A null value removes it. */
  saveDraft: (key: string, value: unknown) => Promise<void>;
  /** Stores device-only state. A null value removes it. */
  saveSetting: (key: string, value: unknown) => Promise<void>;
  stop: () => void;
}

interface AccountOptions {
  credentials: Credentials;
  database: AccountDatabase;
  deviceStore: DeviceStore;
  services: Services;
  onSessionEnd: (reason: SessionEndReason) => void;
}

export function startAccount(options: AccountOptions): Account {
  const { credentials, database, deviceStore, services, onSessionEnd } = options;
  const connection = { baseUrl: services.config.apiUrl, fetch: services.fetch };
  const api = createAccountApi(connection, credentials.token, onSessionEnd);
  const { clock, createId } = services;
  const context = { ...credentials, api, clock, createId, database };
  const cache = createQueryCache(database);
  const sync = startAccountSync(context, services, deviceStore);

  async function saveValue(table: KeyValueTable, key: string, value: unknown): Promise<void> {
    await database.commit(() => [writeValue(database.orm, table, key, value)]);
    await cache.waitForRefresh();
  }

  return {
    ...context,
    queryClient: cache.queryClient,
    sync,
    saveChange: async (change) => {
      await saveChange(context, change);
      await cache.waitForRefresh();
      void sync.syncNow();
    },
    storeRows: async (rows) => {
      await storeServerRows(context, rows);
      await cache.waitForRefresh();
    },
    saveDraft: (key, value) => saveValue(drafts, key, value),
    saveSetting: (key, value) => saveValue(settings, key, value),
    stop: () => {
      sync.stop();
      cache.stop();
    },
  };
}
