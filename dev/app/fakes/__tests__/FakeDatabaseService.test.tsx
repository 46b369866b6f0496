import type { SqlStatement } from '../../../../frontend/src/platform/database';
import { FakeDatabaseService } from '../FakeDatabaseService';

const CREATE_TABLE: SqlStatement = { sql: 'CREATE TABLE habit (id TEXT PRIMARY KEY)', params: [] };
const INSERT_ROW: SqlStatement = { sql: 'INSERT INTO habit VALUES (?)', params: ['walk'] };
const SELECT_ROWS: SqlStatement = { sql: 'SELECT id FROM habit', params: [] };

test('keeps rows after the database is closed', async () => {
  const databases = new FakeDatabaseService();
  const database = await databases.open('account.db');
  await database.executeAtomically([CREATE_TABLE, INSERT_ROW]);
  await database.close();

  const reopenedDatabase = await databases.open('account.db');

  expect(await reopenedDatabase.query(SELECT_ROWS)).toEqual([['walk']]);
});

test('rolls back a transaction in which a statement fails', async () => {
  const database = await new FakeDatabaseService().open('account.db');
  await database.query(CREATE_TABLE);

  await expect(database.executeAtomically([INSERT_ROW, INSERT_ROW])).rejects.toThrow('UNIQUE');

  expect(await database.query(SELECT_ROWS)).toEqual([]);
});
