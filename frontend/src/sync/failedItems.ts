import type { WritableEntity } from '../api/types';
import type { Orm } from '../storage/accountDatabase';
import {
  type QueuedItem,
  removeItems,
  selectFailedItems,
  selectQueuedRowKeys,
} from '../storage/queueQueries';
import { selectUnconfirmedRows } from '../storage/rowQueries';
import { drafts } from '../storage/schema';
import type { SyncContext } from './context';
import { formatRowKey } from './rowIndex';
import { planChange } from './saveChange';

const ATTEMPTS_BEFORE_NOTICE = 5;

/** Reads the items to list under "Some changes not synced". */
export function readFailedItems(orm: Orm): Promise<QueuedItem[]> {
  return selectFailedItems(orm, ATTEMPTS_BEFORE_NOTICE);
}

/** Counts the rows and drafts whose latest state may exist only on this device. */
export async function countUnsentChanges(orm: Orm): Promise<number> {
  const queuedRowKeys = await selectQueuedRowKeys(orm);
  const unconfirmedRows = await selectUnconfirmedRows(orm);
  const rowKeys = new Set([
    ...queuedRowKeys.map(({ entity, entityId }) => formatRowKey(entity, entityId)),
    ...unconfirmedRows.map(({ entity, id }) => formatRowKey(entity, id)),
  ]);
  const draftKeys = await orm.select({ key: drafts.key }).from(drafts);
  return rowKeys.size + draftKeys.length;
}

/** Queues a rejected change again with the current time, which the server's checks depend on. */
export function requeueRejectedItem(context: SyncContext, item: QueuedItem): Promise<void> {
  return context.database.commit(async () => [
    removeItems(context.database.orm, [item.id]),
    ...(await planChange(context, {
      entity: item.entity as WritableEntity,
      id: item.entityId,
      fields: item.op === 'delete' ? null : item.fields,
      baseText: item.baseText,
    })),
  ]);
}

/** Only a rejected item can be discarded: the server may already have applied any other. */
export function discardRejectedItem({ database }: SyncContext, item: QueuedItem): Promise<void> {
  return database.commit(() => [removeItems(database.orm, [item.id])]);
}
