import { ApiError, getErrorCode } from '../api/apiError';
import type { SyncItem, SyncResponse } from '../api/types';
import type { Orm, Write } from '../storage/accountDatabase';
import {
  incrementAttempts,
  markItemRejected,
  markItemsSent,
  type QueuedItem,
  removeItems,
  selectPendingItems,
} from '../storage/queueQueries';
import { removeRow, selectRowsByKey } from '../storage/rowQueries';
import type { SyncContext } from './context';
import { planServerRows } from './storeServerRows';
import { readSyncState } from './syncState';

const MAX_BATCH_ITEMS = 500;
// At up to 3 UTF-8 bytes per UTF-16 unit, this keeps a request below the server's body limit.
const MAX_BATCH_CHARACTERS = 250_000;

function buildSyncItem(item: QueuedItem): SyncItem {
  const { id, entity, entityId, op, fields, baseText, updatedAt } = item;
  return { id, entity, entityId, op, fields, baseText, updatedAt } as SyncItem;
}

/** Returns the leading items that fit in one request; always at least the first. */
function limitBatchSize(items: QueuedItem[]): QueuedItem[] {
  let characterCount = 0;
  return items.filter((item, index) => {
    characterCount += JSON.stringify(buildSyncItem(item)).length;
    return index === 0 || characterCount <= MAX_BATCH_CHARACTERS;
  });
}

/** Selects the next batch and marks it sent, so that no autosave replaces an item in flight. */
async function claimBatch({ database }: SyncContext): Promise<QueuedItem[]> {
  let batch: QueuedItem[] = [];
  await database.commit(async () => {
    batch = limitBatchSize(await selectPendingItems(database.orm, MAX_BATCH_ITEMS));
    const unsentIds = batch.filter((item) => !item.isSent).map((item) => item.id);
    return unsentIds.length > 0 ? [markItemsSent(database.orm, unsentIds)] : [];
  });
  return batch;
}

/** Removes the rows that only rejectedItems created. The items keep the text. */
async function planRejectedCreations(orm: Orm, rejectedItems: QueuedItem[]): Promise<Write[]> {
  const keys = rejectedItems.map(({ entity, entityId }) => ({ entity, id: entityId }));
  const storedRows = await selectRowsByKey(orm, keys);
  return storedRows.filter((row) => row.version === 0).map((row) => removeRow(orm, row));
}

async function planResults(
  context: SyncContext,
  batch: QueuedItem[],
  { results }: SyncResponse,
): Promise<Write[]> {
  const { orm } = context.database;
  const appliedIds = results.filter(({ status }) => status === 'applied').map(({ id }) => id);
  const rejections = results.filter((result) => result.status === 'rejected');
  const rejectedItems = batch.filter((item) => rejections.some(({ id }) => id === item.id));
  const answeredIds = new Set(results.map(({ id }) => id));
  const serverRows = results.flatMap(({ row }) => row ?? []);
  return [
    removeItems(orm, appliedIds),
    ...rejections.map(({ id, code }) => markItemRejected(orm, id, code)),
    ...(await planRejectedCreations(orm, rejectedItems)),
    ...(await planServerRows(context, serverRows, answeredIds)),
  ];
}

/**
 * Returns false, with batch still queued, when a recovery has to run first. Before then an item could
 * be rejected for a lost parent, and its response could replace the only copy of a lost edit.
 */
async function pushBatch(context: SyncContext, batch: QueuedItem[]): Promise<boolean> {
  const { api, database } = context;
  const ids = batch.map((item) => item.id);
  const { epoch, isRecovering } = await readSyncState(database.orm);
  if (isRecovering) return false;
  try {
    const response = await api.pushItems({ items: batch.map(buildSyncItem), syncEpoch: epoch });
    await database.commit(() => planResults(context, batch, response));
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'sync_epoch_changed') return false;
    const status = error instanceof ApiError ? error.status : undefined;
    if (status === 413 && ids.length === 1) {
      // An item that no request can carry would otherwise block the items behind it.
      await database.commit(() => ids.map((id) => markItemRejected(database.orm, id, 'too_large')));
      return true;
    }
    if (status !== 401) await database.commit(() => [incrementAttempts(database.orm, ids)]);
    throw error;
  }
}

/** Sends the queue in order until it holds no unanswered item, or a recovery has to run. */
export async function pushQueue(context: SyncContext): Promise<void> {
  for (let batch = await claimBatch(context); batch.length > 0; batch = await claimBatch(context)) {
    if (!(await pushBatch(context, batch))) return;
  }
}
