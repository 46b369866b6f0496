import { markRowsUnconfirmed } from '../storage/rowQueries';
import type { SyncContext } from './context';
import { planMissingRows } from './recovery';
import { planServerRows } from './storeServerRows';
import { readSyncState, type SyncState, writeSyncState } from './syncState';

/** Stores one page with its cursor in one transaction. Returns whether another page follows. */
async function pullPage(
  context: SyncContext,
  onRowsStored: (rowCount: number) => void,
): Promise<boolean> {
  const { api, clock, database } = context;
  const state = await readSyncState(database.orm);
  const page = await api.pullChanges(state.cursor);
  const measuredState: SyncState = {
    ...state,
    epoch: page.syncEpoch,
    clockOffsetMs: Date.parse(page.serverTime) - clock.getCurrentTime().getTime(),
  };

  if (state.epoch !== null && state.epoch !== page.syncEpoch) {
    await database.commit(() => [
      markRowsUnconfirmed(database.orm),
      writeSyncState(database.orm, { ...measuredState, cursor: 0, isRecovering: true }),
    ]);
    return true;
  }

  await database.commit(async () => [
    ...(await planServerRows(context, page.rows)),
    writeSyncState(database.orm, {
      ...measuredState,
      cursor: page.cursor,
      hasHistory: state.hasHistory || !page.hasMore,
    }),
  ]);
  onRowsStored(page.rows.length);
  return page.hasMore;
}

/** Pulls until the device holds every change. Returns true when that queued items to push. */
export async function pullChanges(
  context: SyncContext,
  onRowsStored: (rowCount: number) => void,
): Promise<boolean> {
  const { database } = context;
  let hasMore = true;
  while (hasMore) hasMore = await pullPage(context, onRowsStored);

  const state = await readSyncState(database.orm);
  if (!state.isRecovering) return false;
  await database.commit(async () => [
    ...(await planMissingRows(context)),
    writeSyncState(database.orm, { ...state, isRecovering: false }),
  ]);
  return true;
}
