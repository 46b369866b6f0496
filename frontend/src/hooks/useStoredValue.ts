import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';

import { selectEntriesByPrefix, selectValue } from '../storage/keyValueQueries';
import { drafts, type KeyValueTable, settings } from '../storage/schema';
import { useAccount } from './useAccount';

/** Declares the key and the type of a stored value once, for all of its readers. */
export interface StoredKey<Value> {
  name: string;
  /** Never set; it only carries the type. */
  type?: Value;
}

function useStoredValue<Value>(table: KeyValueTable, key: StoredKey<Value>) {
  const { orm } = useAccount().database;
  return useQuery({
    queryKey: [getTableName(table), 'value', key.name],
    queryFn: () => selectValue(orm, table, key.name) as Promise<Value | null>,
  }).data;
}

/** The member's unsent text under key; null when there is none; undefined while it loads. */
export function useDraft<Value>(key: StoredKey<Value>): Value | null | undefined {
  return useStoredValue(drafts, key);
}

/** The drafts whose key starts with the name of keyPrefix; undefined while they load. */
export function useDrafts<Value>(keyPrefix: StoredKey<Value>): Value[] | undefined {
  const { orm } = useAccount().database;
  return useQuery({
    queryKey: [getTableName(drafts), 'prefix', keyPrefix.name],
    queryFn: async () => {
      const entries = await selectEntriesByPrefix(orm, drafts, keyPrefix.name);
      return entries.map((entry) => entry.value as Value);
    },
  }).data;
}

/** The device-only state under key; null when there is none; undefined while it loads. */
export function useSetting<Value>(key: StoredKey<Value>): Value | null | undefined {
  return useStoredValue(settings, key);
}
