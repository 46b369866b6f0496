import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { Entity, Row } from '../api/types';
import type { RowFilter } from '../storage/rowQueries';
import { readRow, readRows } from '../sync/readRows';
import { useAccount } from './useAccount';

const PAGE_SIZE = 40;

/**
 * The live rows of entity on this device; undefined while they load, and while filter is null.
 * With select, the component renders again only when the selected value changes.
 */
export function useRows<E extends Entity, Value = Row<E>[]>(
  entity: E,
  filter: RowFilter | null = {},
  select?: (rows: Row<E>[]) => Value,
): Value | undefined {
  const { orm } = useAccount().database;
  return useQuery({
    queryKey: [entity, 'list', filter],
    queryFn: filter ? () => readRows(orm, entity, filter) : skipToken,
    select,
  }).data;
}

/** One live row; null when it is missing or deleted; undefined while it loads or id is undefined. */
export function useRow<E extends Entity, Value = Row<E> | null>(
  entity: E,
  id: string | undefined,
  select?: (row: Row<E> | null) => Value,
): Value | undefined {
  const { orm } = useAccount().database;
  return useQuery({
    queryKey: [entity, 'row', id],
    queryFn: id === undefined ? skipToken : () => readRow(orm, entity, id),
    select,
  }).data;
}

/** The row with the highest sort key; null when there is none; undefined while it loads. */
export function useLatestRow<E extends Entity>(
  entity: E,
  group?: string,
): Row<E> | null | undefined {
  return useRows(entity, { group, isDescending: true, limit: 1 }, (rows) => rows[0] ?? null);
}

interface PagedRows<E extends Entity> {
  rows: Row<E>[] | undefined;
  loadMore: () => void;
}

/** The newest rows first, one page at a time, so that a long history costs no more to open. */
export function usePagedRows<E extends Entity>(entity: E, filter: RowFilter = {}): PagedRows<E> {
  const { orm } = useAccount().database;
  const [limit, setLimit] = useState(PAGE_SIZE);
  const pageFilter = { ...filter, isDescending: true, limit };
  const { data: rows } = useQuery({
    queryKey: [entity, 'list', pageFilter],
    queryFn: () => readRows(orm, entity, pageFilter),
    placeholderData: keepPreviousData,
  });

  return {
    rows,
    loadMore: () => {
      if (rows?.length === limit) setLimit(limit + PAGE_SIZE);
    },
  };
}
