import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { type SqlStatement, sqliteDatabases } from '../database';

jest.mock('expo-sqlite', () => ({ deleteDatabaseAsync: jest.fn(), openDatabaseAsync: jest.fn() }));

const INSERT_SQL = 'INSERT INTO habit VALUES (?)';
const FAILING_STATEMENT: SqlStatement = { sql: 'INSERT INTO missing VALUES (1)', params: [] };
let calls: string[];

function recordCall(call: string): Promise<void> {
  calls.push(call);
  return Promise.resolve();
}

function prepareStatement(sql: string): object {
  calls.push('prepare');
  const runUnlessFailing = async (call: string): Promise<void> => {
    await recordCall(call);
    if (sql === FAILING_STATEMENT.sql) {
      throw new Error(`${call} failed`);
    }
  };
  return {
    executeAsync: () => runUnlessFailing('execute'),
    executeForRawResultAsync: async (params: unknown[]) => {
      await runUnlessFailing('execute');
      return { getAllAsync: () => Promise.resolve([params]) };
    },
    finalizeAsync: () => runUnlessFailing('finalize'),
  };
}

const connection = {
  closeAsync: () => recordCall('close'),
  execAsync: jest.fn(recordCall),
  prepareAsync: (sql: string) => Promise.resolve(prepareStatement(sql)),
  async withTransactionAsync(task: () => Promise<void>) {
    await recordCall('begin');
    await task();
    await recordCall('commit');
  },
};

beforeEach(() => {
  calls = [];
  jest.mocked(openDatabaseAsync).mockResolvedValue(connection as unknown as SQLiteDatabase);
  jest.mocked(deleteDatabaseAsync).mockImplementation((name) => recordCall(`delete ${name}`));
});

test('opens with write-ahead logging and secure deletion', async () => {
  await sqliteDatabases.open('account.db');

  expect(calls).toEqual(['PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON']);
});

test('returns rows as value arrays', async () => {
  const database = await sqliteDatabases.open('account.db');

  expect(await database.query({ sql: 'SELECT ?, ?', params: ['a', 1] })).toEqual([['a', 1]]);
});

test('finalizes a query that fails', async () => {
  const database = await sqliteDatabases.open('account.db');

  await expect(database.query(FAILING_STATEMENT)).rejects.toThrow();

  expect(calls.at(-1)).toBe('finalize');
});

test('prepares repeated SQL once inside one transaction', async () => {
  const database = await sqliteDatabases.open('account.db');

  await database.executeAtomically([
    { sql: INSERT_SQL, params: ['a'] },
    { sql: INSERT_SQL, params: ['b'] },
  ]);

  expect(calls.slice(1)).toEqual(['begin', 'prepare', 'execute', 'execute', 'finalize', 'commit']);
});

test('rejects with the execution error and finalizes every statement without committing', async () => {
  const database = await sqliteDatabases.open('account.db');

  await expect(
    database.executeAtomically([{ sql: INSERT_SQL, params: ['a'] }, FAILING_STATEMENT]),
  ).rejects.toThrow('execute failed');

  expect(calls.slice(-2)).toEqual(['finalize', 'finalize']);
});

test('leaves WAL mode and closes before deleting the file', async () => {
  await sqliteDatabases.delete('account.db');

  expect(calls).toEqual(['PRAGMA journal_mode = DELETE', 'close', 'delete account.db']);
});

test('deletes the file even when it is corrupt', async () => {
  connection.execAsync.mockRejectedValueOnce(new Error('file is not a database'));

  await expect(sqliteDatabases.delete('account.db')).rejects.toThrow('file is not a database');

  expect(calls).toEqual(['close', 'delete account.db']);
});
