import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';

import type {
  Database,
  DatabaseService,
  SqlStatement,
  SqlValue,
} from '../../../frontend/src/platform/database';

function queryRows(file: SqlJsDatabase, { sql, params }: SqlStatement): SqlValue[][] {
  // As in expo-sqlite, only the first statement in sql runs.
  const statement = file.prepare(sql);
  try {
    statement.bind(params);
    const rows: SqlValue[][] = [];
    while (statement.step()) {
      rows.push(statement.get() as SqlValue[]);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function executeInTransaction(file: SqlJsDatabase, statements: SqlStatement[]): void {
  file.run('BEGIN');
  try {
    for (const statement of statements) {
      queryRows(file, statement);
    }
    file.run('COMMIT');
  } catch (error) {
    file.run('ROLLBACK');
    throw error;
  }
}

/** In-memory SQLite. Data outlives close, so reusing an instance simulates an app restart. */
export class FakeDatabaseService implements DatabaseService {
  /** While set, executeAtomically rejects with it, as on a full disk. */
  writeError: Error | null = null;
  private readonly files = new Map<string, SqlJsDatabase>();

  async open(name: string): Promise<Database> {
    const sqlJs = await initSqlJs();
    const file = this.files.get(name) ?? new sqlJs.Database();
    this.files.set(name, file);
    let isClosed = false;

    function getOpenFile(): Promise<SqlJsDatabase> {
      return isClosed
        ? Promise.reject(new Error(`Database ${name} is closed`))
        : Promise.resolve(file);
    }

    return {
      query: async (statement) => queryRows(await getOpenFile(), statement),
      executeAtomically: async (statements) => {
        if (this.writeError) {
          throw this.writeError;
        }
        executeInTransaction(await getOpenFile(), statements);
      },
      close: () => {
        isClosed = true;
        return Promise.resolve();
      },
    };
  }

  delete(name: string): Promise<void> {
    this.files.get(name)?.close();
    this.files.delete(name);
    return Promise.resolve();
  }

  listNames(): string[] {
    return [...this.files.keys()];
  }
}
