import type { Entity, Row } from '../api/types';
import type { Orm } from '../storage/accountDatabase';
import { type RowFilter, selectRows, selectRowsByKey } from '../storage/rowQueries';

/** Reads the rows of entity that match filter. rowIndex.ts defines each entity's keys. */
export async function readRows<E extends Entity>(
  orm: Orm,
  entity: E,
  filter: RowFilter = {},
): Promise<Row<E>[]> {
  const storedRows = await selectRows(orm, entity, filter);
  return storedRows.map(({ id, fields }) => ({ ...fields, id }) as Row<E>);
}

/** Returns null when the row is missing or deleted. */
export async function readRow<E extends Entity>(
  orm: Orm,
  entity: E,
  id: string,
): Promise<Row<E> | null> {
  const [storedRow] = await selectRowsByKey(orm, [{ entity, id }]);
  return storedRow?.fields ? ({ ...storedRow.fields, id } as Row<E>) : null;
}
