import type { DatabaseService } from '../platform/database';
import { type AccountDatabase, openAccountDatabase } from './accountDatabase';

export interface AccountFiles {
  open: (userId: string) => Promise<AccountDatabase>;
  delete: (userId: string) => Promise<void>;
}

function getFileName(userId: string): string {
  return `account-${userId}.db`;
}

/**
 * Gives each account its own SQLite file. A file stays open after its session ends, because an
 * editor that is being unmounted still has its last keystrokes to save.
 */
export function createAccountFiles(databases: DatabaseService): AccountFiles {
  const openDatabases = new Map<string, AccountDatabase>();

  return {
    open: async (userId) => {
      const database =
        openDatabases.get(userId) ??
        (await openAccountDatabase(await databases.open(getFileName(userId))));
      openDatabases.set(userId, database);
      return database;
    },
    delete: async (userId) => {
      const database = openDatabases.get(userId);
      openDatabases.delete(userId);
      await database?.close();
      await databases.delete(getFileName(userId));
    },
  };
}
