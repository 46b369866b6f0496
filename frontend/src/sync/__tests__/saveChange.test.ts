import { createSyncDevice } from '../../testing/createSyncDevice';
import { buildEntry, buildHabit } from '../../testing/rowBuilders';
import { readRow, readRows } from '../readRows';
import { saveChange } from '../saveChange';
import { syncAccount } from '../syncAccount';

const HOUR_MS = 3_600_000;
const RENAME = { entity: 'habit', id: 'habit-1', fields: { name: 'Run' } } as const;

test('updates the row before any request', async () => {
  const { context, orm } = await createSyncDevice([buildHabit({ name: 'Walk' })]);

  await saveChange(context, RENAME);

  expect(await readRow(orm, 'habit', 'habit-1')).toMatchObject({ name: 'Run', archived: false });
});

test('queues only the changed fields', async () => {
  const { context, readQueue } = await createSyncDevice([buildHabit()]);

  await saveChange(context, RENAME);

  expect((await readQueue()).map((item) => item.fields)).toEqual([{ name: 'Run' }]);
});

test('queues nothing when the write fails', async () => {
  const { context, databases, readQueue } = await createSyncDevice([buildHabit()]);
  databases.writeError = new Error('disk full');

  await expect(saveChange(context, RENAME)).rejects.toThrow('disk full');

  expect(await readQueue()).toEqual([]);
});

test('keeps the queue in save order when the clock moves backwards', async () => {
  const { clock, context, readQueue } = await createSyncDevice([buildHabit(), buildEntry()]);

  await saveChange(context, RENAME);
  clock.advanceTime(-HOUR_MS);
  await saveChange(context, { entity: 'journalEntry', id: 'entry-1', fields: null });

  expect((await readQueue()).map((item) => item.entity)).toEqual(['habit', 'journalEntry']);
});

test('corrects updatedAt by the offset from the server clock', async () => {
  const { clock, context, readQueue } = await createSyncDevice([buildHabit()]);
  clock.advanceTime(HOUR_MS);
  await syncAccount(context);

  await saveChange(context, RENAME);

  expect(await readQueue()).toMatchObject([{ updatedAt: '2027-03-10T09:00:00.000Z' }]);
});

test('sets updatedAt 1 ms after a row that is ahead of the clock', async () => {
  const habit = buildHabit({ updatedAt: '2027-03-10T12:00:00.000Z' });
  const { context, readQueue } = await createSyncDevice([habit]);

  await saveChange(context, RENAME);

  expect(await readQueue()).toMatchObject([{ updatedAt: '2027-03-10T12:00:00.001Z' }]);
});

test('removes NUL and replaces a lone surrogate', async () => {
  const { context, orm } = await createSyncDevice([buildHabit()]);

  await saveChange(context, { ...RENAME, fields: { name: 'R\0un\ud83d' } });

  expect(await readRow(orm, 'habit', 'habit-1')).toMatchObject({ name: 'Run\ufffd' });
});

test('hides a deleted row from lists', async () => {
  const { context, orm } = await createSyncDevice([buildEntry()]);

  await saveChange(context, { entity: 'journalEntry', id: 'entry-1', fields: null });

  expect(await readRows(orm, 'journalEntry')).toEqual([]);
});
