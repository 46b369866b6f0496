import { and, asc, desc, eq, gte, inArray, isNotNull, lte, sql } from 'drizzle-orm';

import { normalizeForSearch } from '../domain/text';
import type { Orm, Write } from './accountDatabase';
import { rows } from './schema';

export type StoredRow = typeof rows.$inferSelect;

export interface RowKey {
  entity: string;
  id: string;
}

export interface RowFilter {
  /** Matches the entity's group key. */
  group?: string;
  /** Inclusive bounds on the entity's sort key. */
  from?: string;
  to?: string;
  /** Matches rows whose search text contains every word. */
  search?: string;
  isDescending?: boolean;
  limit?: number;
}

// Keeps one statement below SQLite's limit of 32,766 parameters.
const ROWS_PER_STATEMENT = 500;
const NO_LIMIT = -1;

export function splitIntoChunks<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / ROWS_PER_STATEMENT) }, (_, index) =>
    items.slice(index * ROWS_PER_STATEMENT, (index + 1) * ROWS_PER_STATEMENT),
  );
}

/** Selects the rows of entity that are not deleted, ordered by sort key. */
export function selectRows(
  orm: Orm,
  entity: string,
  { group, from, to, search, isDescending, limit = NO_LIMIT }: RowFilter,
): Promise<Pick<StoredRow, 'id' | 'fields'>[]> {
  const direction = isDescending ? desc : asc;
  const searchWords = search ? normalizeForSearch(search).split(' ') : [];
  return orm
    .select({ id: rows.id, fields: rows.fields })
    .from(rows)
    .where(
      and(
        eq(rows.entity, entity),
        isNotNull(rows.fields),
        group === undefined ? undefined : eq(rows.groupKey, group),
        from === undefined ? undefined : gte(rows.sortKey, from),
        to === undefined ? undefined : lte(rows.sortKey, to),
        ...searchWords.map((word) => sql`instr(${rows.searchText}, ${word}) > 0`),
      ),
    )
    .orderBy(direction(rows.sortKey), direction(rows.id))
    .limit(limit);
}

/** Selects the stored rows that match keys, tombstones included. */
export async function selectRowsByKey(orm: Orm, keys: RowKey[]): Promise<StoredRow[]> {
  const entities = [...new Set(keys.map((key) => key.entity))];
  const results = await Promise.all(
    entities.map((entity) => {
      const ids = keys.filter((key) => key.entity === entity).map((key) => key.id);
      return orm
        .select()
        .from(rows)
        .where(and(eq(rows.entity, entity), inArray(rows.id, ids)));
    }),
  );
  return results.flat();
}

export function selectUnconfirmedRows(orm: Orm): Promise<StoredRow[]> {
  return orm.select().from(rows).where(eq(rows.isUnconfirmed, true));
}

export function upsertRows(orm: Orm, storedRows: StoredRow[]): Write[] {
  return splitIntoChunks(storedRows).map((chunk) => ({
    query: orm
      .insert(rows)
      .values(chunk)
      .onConflictDoUpdate({
        target: [rows.entity, rows.id],
        set: {
          version: sql`excluded.version`,
          fields: sql`excluded.fields`,
          groupKey: sql`excluded.group_key`,
          sortKey: sql`excluded.sort_key`,
          searchText: sql`excluded.search_text`,
          lastUpdatedAt: sql`coalesce(excluded.last_updated_at, ${rows.lastUpdatedAt})`,
          isUnconfirmed: sql`excluded.is_unconfirmed`,
        },
      }),
    topics: chunk.map((row) => row.entity),
    erasesText: chunk.some((row) => row.fields === null),
  }));
}

export function removeRow(orm: Orm, { entity, id }: RowKey): Write {
  return {
    query: orm.delete(rows).where(and(eq(rows.entity, entity), eq(rows.id, id))),
    topics: [entity],
  };
}

/** Discards the server versions, which have no meaning in a new sync epoch. */
export function markRowsUnconfirmed(orm: Orm): Write {
  return {
    query: orm.update(rows).set({ version: 0, isUnconfirmed: true }).where(gte(rows.version, 1)),
    topics: [],
  };
}
