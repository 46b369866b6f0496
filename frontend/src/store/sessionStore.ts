import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAuthApi, type SessionEndReason } from '../api/client';
import type { Services } from '../platform/services';
import { createAccountFiles } from '../storage/accountFiles';
import { countUnsentChanges } from '../sync/failedItems';
import { type Account, type Credentials, startAccount } from './account';
import type { DeviceStore } from './deviceStore';

export const CREDENTIALS_KEY = 'session';

export interface SessionState {
  /** Null while signed out. */
  account: Account | null;
  /** Why the last session ended; null when the member signed out. */
  endReason: SessionEndReason | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Opens the account that was signed in when the app last ran. Makes no request. */
  restore: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  signIn: (email: string, code: string) => Promise<void>;
  /** Syncs, then returns the number of changes that still exist only on this device. */
  prepareSignOut: (account: Account) => Promise<number>;
  /** Deletes the account's file, unless it holds unsent changes. */
  signOut: (account: Account) => Promise<void>;
  deleteAccount: (account: Account) => Promise<void>;
}

export function createSession(services: Services, deviceStore: DeviceStore): Session {
  const { clock, config, crashReporter, fetch, secureStorage } = services;
  const authApi = createAuthApi({ baseUrl: config.apiUrl, fetch });
  const files = createAccountFiles(services.databases);
  const store = createStore<SessionState>(() => ({ account: null, endReason: null }));

  async function openAccount(credentials: Credentials): Promise<void> {
    const database = await files.open(credentials.userId);
    const account = startAccount({
      credentials,
      database,
      deviceStore,
      services,
      onSessionEnd: (reason) => {
        endSession(account, reason).catch((error: unknown) => {
          crashReporter.reportError(error, { operation: 'storage' });
        });
      },
    });
    store.setState({ account, endReason: null });
  }

  async function endSession(account: Account, endReason: SessionEndReason | null): Promise<void> {
    // A late response for an earlier session must not end the current one.
    if (store.getState().account !== account) return;
    account.stop();
    store.setState({ account: null, endReason });
    // While the token remains, the server's next 410 repeats a wipe that failed or was interrupted.
    if (endReason === 'deleted') await files.delete(account.userId);
    await secureStorage.deleteItem(CREDENTIALS_KEY);
  }

  return {
    store,
    restore: async () => {
      const storedCredentials = await secureStorage.getItem(CREDENTIALS_KEY);
      if (storedCredentials) await openAccount(JSON.parse(storedCredentials) as Credentials);
    },
    requestCode: async (email) => {
      await authApi.requestCode({ email });
    },
    signIn: async (email, code) => {
      const timezone = clock.getTimezone();
      const { token, user } = await authApi.verifyCode({ email, code, timezone });
      const credentials: Credentials = { token, userId: user.id };
      await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
      await openAccount(credentials);
    },
    prepareSignOut: async (account) => {
      await account.sync.syncNow();
      return countUnsentChanges(account.database.orm);
    },
    signOut: async (account) => {
      const unsentCount = await countUnsentChanges(account.database.orm);
      try {
        await endSession(account, null);
        if (unsentCount === 0) await files.delete(account.userId);
      } finally {
        // Offline, the server keeps a session whose token no longer exists anywhere.
        await account.api.signOut().catch(() => undefined);
      }
    },
    deleteAccount: async (account) => {
      await account.api.deleteAccount({ confirmation: 'DELETE' });
      await endSession(account, 'deleted');
    },
  };
}
