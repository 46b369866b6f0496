import { and, eq, getTableName, gte, lt } from 'drizzle-orm';

import type { Orm, Write } from './accountDatabase';
import type { KeyValueTable } from './schema';

/** Returns the value stored under key, or null. */
export async function selectValue(orm: Orm, table: KeyValueTable, key: string): Promise<unknown> {
  const [entry] = await orm.select().from(table).where(eq(table.key, key));
  return entry?.value ?? null;
}

export function selectEntriesByPrefix(
  orm: Orm,
  table: KeyValueTable,
  keyPrefix: string,
): Promise<{ key: string; value: unknown }[]> {
  return orm
    .select()
    .from(table)
    .where(and(gte(table.key, keyPrefix), lt(table.key, `${keyPrefix}\uffff`)));
}

/** Stores value under key. A null value removes the key. */
export function writeValue(orm: Orm, table: KeyValueTable, key: string, value: unknown): Write {
  const query =
    value === null
      ? orm.delete(table).where(eq(table.key, key))
      : orm
          .insert(table)
          .values({ key, value })
          .onConflictDoUpdate({ target: table.key, set: { value } });
  return { query, topics: [getTableName(table)] };
}
