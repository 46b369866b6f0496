import { notifyManager, QueryClient } from '@tanstack/react-query';

import type { AccountDatabase } from '../storage/accountDatabase';

// The default scheduler is a timer, which would delay each result of a local read by a frame.
notifyManager.setScheduler(queueMicrotask);

export interface QueryCache {
  queryClient: QueryClient;
  /** Resolves when the mounted queries reflect every commit so far. */
  waitForRefresh: () => Promise<void>;
  stop: () => void;
}

/** Caches reads of database. The first element of each query key is the topic that it depends on. */
export function createQueryCache(database: AccountDatabase): QueryCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      // Only a commit makes a result stale or evicts it.
      queries: {
        gcTime: Infinity,
        staleTime: Infinity,
        networkMode: 'always',
        retry: false,
        throwOnError: true,
      },
    },
  });
  let lastRefresh: Promise<unknown> = Promise.resolve();

  async function refreshTopic(topic: string): Promise<void> {
    const queryKey = [topic];
    // An editor that mounts later must never start from a cached, outdated text.
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    // Invalidation does not restart a query's first read, which may predate the commit.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  const unsubscribe = database.subscribe((topics) => {
    lastRefresh = Promise.all([lastRefresh, ...[...topics].map(refreshTopic)]).then(() => null);
  });

  return {
    queryClient,
    waitForRefresh: async () => {
      await lastRefresh;
    },
    stop: unsubscribe,
  };
}
