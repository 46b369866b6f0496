import type { Orm, Write } from '../storage/accountDatabase';
import { selectValue, writeValue } from '../storage/keyValueQueries';
import { settings } from '../storage/schema';

export interface SyncState {
  /** The highest version up to which every change has been stored. */
  cursor: number;
  epoch: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** True once a pull has reached the end of the history. */
  hasHistory: boolean;
  /** True from an epoch change until the pull from 0 ends. */
  isRecovering: boolean;
}

export const SYNC_STATE_KEY = 'syncState';

const INITIAL_SYNC_STATE: SyncState = {
  cursor: 0,
  epoch: null,
  clockOffsetMs: 0,
  hasHistory: false,
  isRecovering: false,
};

export async function readSyncState(orm: Orm): Promise<SyncState> {
  const state = (await selectValue(orm, settings, SYNC_STATE_KEY)) as SyncState | null;
  return state ?? INITIAL_SYNC_STATE;
}

export function writeSyncState(orm: Orm, state: SyncState): Write {
  return writeValue(orm, settings, SYNC_STATE_KEY, state);
}
