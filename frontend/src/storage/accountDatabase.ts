import type { Query } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { Database, SqlStatement, SqlValue } from '../platform/database';
import { MIGRATIONS } from './generated/migrations';
import { migrateDatabase } from './migrate';
import { createSerialQueue } from './serialQueue';

export type Orm = SqliteRemoteDatabase;

/** One statement of a transaction, and the topics (entity or table names) that it changes. */
export interface Write {
  query: { toSQL: () => Query };
  topics: string[];
  /** Clears the write-ahead log after the commit, because the log still holds the erased text. */
  erasesText?: boolean;
}

export interface AccountDatabase {
  /** For reads and for building queries. Writes go through `commit`. */
  orm: Orm;
  /**
   * Runs planWrites, then executes its writes in one transaction. No other commit runs in between,
   * so what planWrites reads is still current when its writes execute.
   */
  commit: (planWrites: () => Write[] | Promise<Write[]>) => Promise<void>;
  /** Calls listener with the changed topics after each commit. */
  subscribe: (listener: (topics: Set<string>) => void) => () => void;
  close: () => Promise<void>;
}

function buildStatement({ query }: Write): SqlStatement {
  const { sql, params } = query.toSQL();
  return { sql, params: params as SqlValue[] };
}

export async function openAccountDatabase(database: Database): Promise<AccountDatabase> {
  await migrateDatabase(database, MIGRATIONS);
  const enqueueDriverCall = createSerialQueue();
  const enqueueCommit = createSerialQueue();
  const listeners = new Set<(topics: Set<string>) => void>();

  async function truncateLog(): Promise<void> {
    const statement = { sql: 'PRAGMA wal_checkpoint(TRUNCATE)', params: [] };
    // The transaction is already committed, so a failure here must not report it as failed.
    await enqueueDriverCall(() => database.query(statement)).catch(() => undefined);
  }

  return {
    orm: drizzle(async (sql, params: SqlValue[]) => ({
      rows: await enqueueDriverCall(() => database.query({ sql, params })),
    })),
    commit: (planWrites) =>
      enqueueCommit(async () => {
        const writes = await planWrites();
        if (writes.length === 0) return;
        await enqueueDriverCall(() => database.executeAtomically(writes.map(buildStatement)));
        const topics = new Set(writes.flatMap((write) => write.topics));
        for (const listener of listeners) listener(topics);
        if (writes.some((write) => write.erasesText)) await truncateLog();
      }),
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueueCommit(() => enqueueDriverCall(() => database.close())),
  };
}
