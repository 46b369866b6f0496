import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  params: SqlValue[];
}

/** One SQLite connection. The caller serializes all calls. */
export interface Database {
  /** Runs one statement and resolves to its rows as value arrays, if it has any. */
  query(statement: SqlStatement): Promise<SqlValue[][]>;
  /** Runs statements in one transaction, which rolls back if one of them fails. */
  executeAtomically(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseService {
  open(name: string): Promise<Database>;
  /** Deletes a closed database and its write-ahead log. A missing database is not an error. */
  delete(name: string): Promise<void>;
}

async function queryRows(
  connection: SQLiteDatabase,
  { sql, params }: SqlStatement,
): Promise<SqlValue[][]> {
  const preparedStatement = await connection.prepareAsync(sql);
  try {
    const result = await preparedStatement.executeForRawResultAsync<SqlValue[]>(params);
    return (await result.getAllAsync()) as SqlValue[][];
  } finally {
    await preparedStatement.finalizeAsync();
  }
}

async function executeStatements(
  connection: SQLiteDatabase,
  statements: SqlStatement[],
): Promise<void> {
  const preparedStatements = new Map<string, SQLiteStatement>();
  try {
    for (const { sql, params } of statements) {
      const preparedStatement = preparedStatements.get(sql) ?? (await connection.prepareAsync(sql));
      preparedStatements.set(sql, preparedStatement);
      await preparedStatement.executeAsync(params);
    }
  } finally {
    // Finalizing a failed statement repeats its error, which must not skip the other statements.
    await Promise.allSettled(
      [...preparedStatements.values()].map((statement) => statement.finalizeAsync()),
    );
  }
}

export const sqliteDatabases: DatabaseService = {
  async open(name) {
    const connection = await openDatabaseAsync(name);
    // secure_delete overwrites deleted text instead of leaving it in free pages.
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
    return {
      query: (statement) => queryRows(connection, statement),
      executeAtomically: (statements) =>
        connection.withTransactionAsync(() => executeStatements(connection, statements)),
      close: () => connection.closeAsync(),
    };
  },

  async delete(name) {
    // deleteDatabaseAsync removes only the main file and rejects if it is missing. Opening creates
    // that file, and leaving WAL mode removes the -wal and -shm files that a crash left behind.
    const connection = await openDatabaseAsync(name);
    try {
      await connection.execAsync('PRAGMA journal_mode = DELETE');
    } finally {
      await connection.closeAsync();
      await deleteDatabaseAsync(name);
    }
  },
};
