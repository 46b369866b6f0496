import { and, asc, eq, gte, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';

import type { Orm, Write } from './accountDatabase';
import { splitIntoChunks } from './rowQueries';
import { syncItems } from './schema';

export type QueuedItem = typeof syncItems.$inferSelect;
export type NewQueuedItem = Omit<QueuedItem, 'sequence' | 'isSent' | 'attempts' | 'rejectionCode'>;

export const QUEUE_TOPIC = 'syncItems';

const topics = [QUEUE_TOPIC];
const isPending = isNull(syncItems.rejectionCode);

function selectItems(orm: Orm) {
  return orm.select().from(syncItems).orderBy(asc(syncItems.sequence));
}

/** Selects the oldest items that the server has not answered. */
export function selectPendingItems(orm: Orm, limit: number): Promise<QueuedItem[]> {
  return selectItems(orm).where(isPending).limit(limit);
}

export function selectPendingItemsOfRows(orm: Orm, entityIds: string[]): Promise<QueuedItem[]> {
  return selectItems(orm).where(and(isPending, inArray(syncItems.entityId, entityIds)));
}

/** Selects the rejected items, and those with at least minAttempts attempts. */
export function selectFailedItems(orm: Orm, minAttempts: number): Promise<QueuedItem[]> {
  return selectItems(orm).where(
    or(isNotNull(syncItems.rejectionCode), gte(syncItems.attempts, minAttempts)),
  );
}

/** Selects each row that has a queued item, once. */
export function selectQueuedRowKeys(orm: Orm): Promise<Pick<QueuedItem, 'entity' | 'entityId'>[]> {
  return orm
    .selectDistinct({ entity: syncItems.entity, entityId: syncItems.entityId })
    .from(syncItems);
}

export function insertItems(orm: Orm, items: NewQueuedItem[]): Write[] {
  return splitIntoChunks(items).map((chunk) => ({
    query: orm.insert(syncItems).values(chunk),
    topics,
  }));
}

/** Queues items ahead of every item that is already queued. */
export async function prependItems(orm: Orm, items: NewQueuedItem[]): Promise<Write[]> {
  const [firstItem] = await selectItems(orm).limit(1);
  const firstSequence = (firstItem?.sequence ?? 0) - items.length;
  return insertItems(
    orm,
    items.map((item, index) => ({ ...item, sequence: firstSequence + index })),
  );
}

export function removeItems(orm: Orm, ids: string[]): Write {
  return { query: orm.delete(syncItems).where(inArray(syncItems.id, ids)), topics };
}

export function markItemsSent(orm: Orm, ids: string[]): Write {
  return {
    query: orm.update(syncItems).set({ isSent: true }).where(inArray(syncItems.id, ids)),
    topics: [],
  };
}

export function incrementAttempts(orm: Orm, ids: string[]): Write {
  return {
    query: orm
      .update(syncItems)
      .set({ attempts: sql`${syncItems.attempts} + 1` })
      .where(inArray(syncItems.id, ids)),
    topics,
  };
}

export function markItemRejected(orm: Orm, id: string, rejectionCode: string): Write {
  return {
    query: orm.update(syncItems).set({ rejectionCode }).where(eq(syncItems.id, id)),
    topics,
  };
}
