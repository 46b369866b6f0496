import { FakeDatabaseService } from '../../../../dev/app/fakes/FakeDatabaseService';
import { readRows } from '../../sync/readRows';
import { openAccountDatabase } from '../accountDatabase';
import { MIGRATIONS } from '../generated/migrations';
import { selectValue } from '../keyValueQueries';
import { migrateDatabase } from '../migrate';
import { selectPendingItems } from '../queueQueries';
import { drafts } from '../schema';

// Rows as format version 1 stores them. Every later migration must keep them readable.
const VERSION_1_STATEMENTS = [
  `INSERT INTO rows VALUES ('journalEntry', 'entry-1', 7, '{"text":"Plan"}', NULL, '2027-03-10', 'plan', 0)`,
  `INSERT INTO sync_items (id, entity, entity_id, op, fields, updated_at, queued_at)
   VALUES ('item-1', 'journalEntry', 'entry-1', 'upsert', '{"text":"Plan"}', '2027-03-10T09:00:00.000Z', '2027-03-10T09:00:00.000Z')`,
  `INSERT INTO drafts VALUES ('note', '{"text":"Unsent"}')`,
];

async function createVersion1File() {
  const file = await new FakeDatabaseService().open('account');
  await migrateDatabase(file, MIGRATIONS.slice(0, 1));
  await file.executeAtomically(VERSION_1_STATEMENTS.map((sql) => ({ sql, params: [] })));
  return file;
}

test('reads the rows of a version 1 file', async () => {
  const { orm } = await openAccountDatabase(await createVersion1File());

  expect(await readRows(orm, 'journalEntry')).toEqual([{ id: 'entry-1', text: 'Plan' }]);
});

test('reads the queue of a version 1 file', async () => {
  const { orm } = await openAccountDatabase(await createVersion1File());

  expect(await selectPendingItems(orm, 10)).toMatchObject([{ fields: { text: 'Plan' } }]);
});

test('reads the drafts of a version 1 file', async () => {
  const { orm } = await openAccountDatabase(await createVersion1File());

  expect(await selectValue(orm, drafts, 'note')).toEqual({ text: 'Unsent' });
});

test('applies only the migrations above the stored version', async () => {
  const file = await createVersion1File();
  const nextMigration = ["ALTER TABLE drafts ADD origin text DEFAULT 'device'"];

  await migrateDatabase(file, [...MIGRATIONS.slice(0, 1), nextMigration]);

  const rows = await file.query({ sql: 'SELECT key, origin FROM drafts', params: [] });
  expect(rows).toEqual([['note', 'device']]);
});

test('leaves the data unchanged when a migration fails', async () => {
  const file = await createVersion1File();
  const brokenMigration = ['DELETE FROM drafts', 'NOT SQL'];

  await migrateDatabase(file, [...MIGRATIONS.slice(0, 1), brokenMigration]).catch(() => undefined);

  expect(await file.query({ sql: 'SELECT key FROM drafts', params: [] })).toEqual([['note']]);
});
