import { useQuery } from '@tanstack/react-query';
import { getTableName } from 'drizzle-orm';
import { useEffect } from 'react';

import { QUEUE_TOPIC, type QueuedItem, selectQueuedRowKeys } from '../storage/queueQueries';
import { settings } from '../storage/schema';
import { readFailedItems } from '../sync/failedItems';
import { readSyncState, SYNC_STATE_KEY, type SyncState } from '../sync/syncState';
import { useAccount } from './useAccount';

const POLL_INTERVAL_MS = 2000;

export function useSyncState<Value>(select: (state: SyncState) => Value): Value | undefined {
  const { orm } = useAccount().database;
  return useQuery({
    queryKey: [getTableName(settings), SYNC_STATE_KEY],
    queryFn: () => readSyncState(orm),
    select,
  }).data;
}

/** The items to list under "Some changes not synced". */
export function useFailedItems(): QueuedItem[] | undefined {
  const { orm } = useAccount().database;
  return useQuery({ queryKey: [QUEUE_TOPIC, 'failed'], queryFn: () => readFailedItems(orm) }).data;
}

/** The number of rows with a change that the server has not accepted yet. */
export function useQueuedRowCount(): number | undefined {
  const { orm } = useAccount().database;
  return useQuery({
    queryKey: [QUEUE_TOPIC, 'count'],
    queryFn: async () => (await selectQueuedRowKeys(orm)).length,
  }).data;
}

/** Polls while isWaiting, so that a job's result arrives without the live connection too. */
export function useJobPolling(isWaiting: boolean): void {
  const { sync } = useAccount();
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setInterval(() => void sync.syncNow(), POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [isWaiting, sync]);
}
