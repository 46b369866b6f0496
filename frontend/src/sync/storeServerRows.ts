import type { ServerRow } from '../api/types';
import type { Write } from '../storage/accountDatabase';
import { insertItems, type NewQueuedItem, selectPendingItemsOfRows } from '../storage/queueQueries';
import { selectRowsByKey, type StoredRow, upsertRows } from '../storage/rowQueries';
import { applyItem } from './applyItem';
import type { SyncContext } from './context';
import { buildRecoveryItem } from './recovery';
import { buildStoredRow, formatRowKey } from './rowIndex';

/** A push response holds one row per item; only the latest version of each row matters. */
function keepLatestVersions(serverRows: ServerRow[]): ServerRow[] {
  const sortedRows = [...serverRows].sort((first, second) => first.version - second.version);
  return [...new Map(sortedRows.map((row) => [formatRowKey(row.entity, row.id), row])).values()];
}

/**
 * Returns the writes that store serverRows with their queued items applied over them. Items in
 * answeredItemIds leave the queue in the same transaction, so they are not applied.
 */
export async function planServerRows(
  context: SyncContext,
  serverRows: ServerRow[],
  answeredItemIds = new Set<string>(),
): Promise<Write[]> {
  if (serverRows.length === 0) return [];
  const { orm } = context.database;
  const storedRows = await selectRowsByKey(orm, serverRows);
  const storedRowsByKey = new Map(storedRows.map((row) => [formatRowKey(row.entity, row.id), row]));
  const pendingItems = await selectPendingItemsOfRows(
    orm,
    storedRows.map((row) => row.id),
  );
  const unansweredItems = pendingItems.filter((item) => !answeredItemIds.has(item.id));
  const newRows: StoredRow[] = [];
  const recoveryItems: NewQueuedItem[] = [];

  for (const serverRow of keepLatestVersions(serverRows)) {
    const storedRow = storedRowsByKey.get(formatRowKey(serverRow.entity, serverRow.id));
    // Responses can arrive out of order.
    if (storedRow && storedRow.version > serverRow.version) continue;

    const items: NewQueuedItem[] = unansweredItems.filter(
      (item) => item.entityId === serverRow.id && item.entity === serverRow.entity,
    );
    const recoveryItem = storedRow?.isUnconfirmed
      ? buildRecoveryItem(context, storedRow, serverRow.fields)
      : null;
    if (recoveryItem) {
      items.push(recoveryItem);
      recoveryItems.push(recoveryItem);
    }
    const fields = items.reduce<object | null>(applyItem, serverRow.fields);
    newRows.push(buildStoredRow(serverRow, serverRow.version, fields));
  }
  return [...upsertRows(orm, newRows), ...insertItems(orm, recoveryItems)];
}

/** Stores the rows that an action's response returned. */
export function storeServerRows(context: SyncContext, serverRows: ServerRow[]): Promise<void> {
  return context.database.commit(() => planServerRows(context, serverRows));
}
