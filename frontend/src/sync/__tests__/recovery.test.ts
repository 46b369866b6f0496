import { createSyncDevice } from '../../testing/createSyncDevice';
import { buildEntry, buildHabit, buildHabitLog, buildReport } from '../../testing/rowBuilders';
import { readRows } from '../readRows';
import { synchronize } from '../synchronize';

describe('after a restore from backup', () => {
  test('returns an entry that the server lacks', async () => {
    const { context, server } = await createSyncDevice([buildEntry({ text: 'After the backup' })]);
    server.restoreBackup([]);

    await synchronize(context);

    expect(server.listRows('journalEntry')).toMatchObject([{ text: 'After the backup' }]);
  });

  test('repeats an edit that the server lost', async () => {
    const editedEntry = buildEntry({ text: 'Plan rent', updatedAt: '2027-03-09T09:00:00.000Z' });
    const { context, server } = await createSyncDevice([editedEntry]);
    server.restoreBackup([buildEntry({ text: 'Plan' })]);

    await synchronize(context);

    expect(server.listRows('journalEntry')).toMatchObject([{ text: 'Plan rent' }]);
  });

  test('repeats a deletion that the server lost', async () => {
    const { context, server } = await createSyncDevice([{ ...buildEntry(), fields: null }]);
    server.restoreBackup([buildEntry()]);

    await synchronize(context);

    expect(server.listRows('journalEntry')).toEqual([]);
  });

  test('returns a habit before its logs', async () => {
    const rows = [buildHabitLog('habit-1', '2027-03-09'), buildHabit()];
    const { context, server } = await createSyncDevice(rows);
    server.restoreBackup([]);

    await synchronize(context);

    expect(server.listRequestBodies('/sync')).toMatchObject([
      { items: [{ entity: 'habit' }, { entity: 'habitLog' }] },
    ]);
  });

  test('sends nothing for a row that the backup holds', async () => {
    const { context, server } = await createSyncDevice([buildEntry()]);
    server.restoreBackup([buildEntry()]);

    await synchronize(context);

    expect(server.listRequestBodies('/sync')).toEqual([]);
  });

  test('removes a server-written row that the server lacks', async () => {
    const { context, orm, server } = await createSyncDevice([buildReport()]);
    server.restoreBackup([]);

    await synchronize(context);

    expect(await readRows(orm, 'report')).toEqual([]);
  });
});
