import type { WritableEntity, WritableFields } from '../api/types';
import { sanitizeText } from '../domain/text';
import type { Orm, Write } from '../storage/accountDatabase';
import {
  insertItems,
  type NewQueuedItem,
  removeItems,
  selectPendingItemsOfRows,
} from '../storage/queueQueries';
import { selectRowsByKey, upsertRows } from '../storage/rowQueries';
import { applyItem, getUpdatedAt } from './applyItem';
import type { SyncContext } from './context';
import { buildStoredRow } from './rowIndex';
import { readSyncState } from './syncState';

export interface RowChange<E extends WritableEntity = WritableEntity> {
  entity: E;
  id: string;
  /** The changed fields; every writable field for a new row; null to delete the row. */
  fields: WritableFields<E> | null;
  /** For journal text and task notes: the text that the editor loaded or last saved. */
  baseText?: string | null;
  /** Lets an autosave replace the same editor's previous item while that is unsent. */
  editorId?: string;
}

type LocalChange = Omit<RowChange, 'fields'> & { fields: object | null };

function sanitizeFields(fields: object): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]: [string, unknown]) => [
      name,
      typeof value === 'string' ? sanitizeText(value) : value,
    ]),
  );
}

/** Returns a time after the row's last update, even when the device clock is wrong. */
function getNextUpdatedAt(serverTimeMs: number, rowUpdatedAt: string | undefined): string {
  const minimumMs = rowUpdatedAt === undefined ? 0 : Date.parse(rowUpdatedAt) + 1;
  return new Date(Math.max(serverTimeMs, minimumMs)).toISOString();
}

/** Queues item, in place of the same editor's previous item when that was never sent. */
async function planQueueWrites(orm: Orm, item: NewQueuedItem): Promise<Write[]> {
  if (item.editorId === null) return insertItems(orm, [item]);

  const rowItems = await selectPendingItemsOfRows(orm, [item.entityId]);
  const previousItem = rowItems.findLast(({ editorId }) => editorId === item.editorId);
  if (!previousItem || previousItem.isSent) return insertItems(orm, [item]);
  return [
    removeItems(orm, [previousItem.id]),
    ...insertItems(orm, [{ ...item, baseText: previousItem.baseText }]),
  ];
}

/** Returns the writes that update the row and queue its SyncItem. Call it inside a commit. */
export async function planChange(context: SyncContext, change: LocalChange): Promise<Write[]> {
  const { orm } = context.database;
  const [storedRow] = await selectRowsByKey(orm, [change]);
  const { clockOffsetMs } = await readSyncState(orm);
  const now = context.clock.getCurrentTime();
  const item: NewQueuedItem = {
    id: context.createId(),
    entity: change.entity,
    entityId: change.id,
    op: change.fields === null ? 'delete' : 'upsert',
    fields: sanitizeFields(change.fields ?? {}),
    baseText: typeof change.baseText === 'string' ? sanitizeText(change.baseText) : null,
    updatedAt: getNextUpdatedAt(now.getTime() + clockOffsetMs, getUpdatedAt(storedRow?.fields)),
    queuedAt: now.toISOString(),
    editorId: change.editorId ?? null,
  };
  const fields = applyItem(storedRow?.fields ?? null, item);
  const row = buildStoredRow(change, storedRow?.version ?? 0, fields);
  return [
    ...upsertRows(orm, [{ ...row, isUnconfirmed: storedRow?.isUnconfirmed ?? false }]),
    ...(await planQueueWrites(orm, item)),
  ];
}

/** Updates the row and appends its SyncItem in one transaction. */
export function saveChange<E extends WritableEntity>(
  context: SyncContext,
  change: RowChange<E>,
): Promise<void> {
  return context.database.commit(() => planChange(context, change));
}
