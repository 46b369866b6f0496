import { FakeDatabaseService } from '../../../../dev/app/fakes/FakeDatabaseService';
import { openAccountDatabase } from '../accountDatabase';
import { upsertRows } from '../rowQueries';

const TRUNCATE_LOG = { sql: 'PRAGMA wal_checkpoint(TRUNCATE)', params: [] };
const ROW = {
  entity: 'journalEntry',
  id: 'entry-1',
  version: 1,
  groupKey: null,
  sortKey: null,
  searchText: null,
  lastUpdatedAt: null,
  isUnconfirmed: false,
};

async function openDatabase() {
  const driver = await new FakeDatabaseService().open('account');
  const { commit, orm } = await openAccountDatabase(driver);
  const storeRow = (fields: object | null) => commit(() => upsertRows(orm, [{ ...ROW, fields }]));
  return { query: jest.spyOn(driver, 'query'), storeRow };
}

test('truncates the write-ahead log after storing a tombstone', async () => {
  const { query, storeRow } = await openDatabase();

  await storeRow(null);

  expect(query).toHaveBeenCalledWith(TRUNCATE_LOG);
});

test('keeps the write-ahead log after an edit', async () => {
  const { query, storeRow } = await openDatabase();

  await storeRow({ text: 'Plan' });

  expect(query).not.toHaveBeenCalled();
});

test('reports success when only the truncation fails', async () => {
  const { query, storeRow } = await openDatabase();
  query.mockRejectedValue(new Error('disk full'));

  await expect(storeRow(null)).resolves.toBeUndefined();
});
