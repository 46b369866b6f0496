import type { AccountApi } from '../api/client';
import type { Clock } from '../platform/clock';
import type { AccountDatabase } from '../storage/accountDatabase';

/** Binds the sync functions to one account's file and token. */
export interface SyncContext {
  api: Pick<AccountApi, 'pushItems' | 'pullChanges'>;
  clock: Pick<Clock, 'getCurrentTime'>;
  createId: () => string;
  database: AccountDatabase;
}
