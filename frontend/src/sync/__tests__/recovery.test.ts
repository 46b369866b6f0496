import { createSyncDevice } from '../../testing/createSyncDevice';
import {
  buildEntry,
  buildHabit,
  buildHabitLog,
  buildReport,
  buildTask,
  TODAY,
} from '../../testing/rowBuilders';
import type { SyncContext } from '../context';
import { countUnsentChanges } from '../failedItems';
import { readRows } from '../readRows';
import { saveChange } from '../saveChange';
import { syncAccount } from '../syncAccount';

const EARLIER_TIME = '2027-03-08T09:00:00.000Z';
const LATER_TIME = '2027-03-09T09:00:00.000Z';
const SKIP = { skippedOn: TODAY };

/** Syncs until the device has seen the new epoch, then fails the pull from 0. */
async function interruptRecovery(context: SyncContext): Promise<void> {
  const pullChanges = (since: number) =>
    since === 0 ? Promise.reject(new Error('Connection lost')) : context.api.pullChanges(since);
  await syncAccount({ ...context, api: { ...context.api, pullChanges } }).catch(() => undefined);
}

async function createDeviceWithDeletedEntry() {
  const device = await createSyncDevice([buildEntry()]);
  await saveChange(device.context, { entity: 'journalEntry', id: 'entry-1', fields: null });
  await syncAccount(device.context);
  return device;
}

describe('after a restore from backup', () => {
  test('returns an entry that the server lacks', async () => {
    const { context, server } = await createSyncDevice([buildEntry({ text: 'After the backup' })]);
    server.restoreBackup([]);

    await syncAccount(context);

    expect(server.listRows('journalEntry')).toMatchObject([{ text: 'After the backup' }]);
  });

  test('repeats an edit that the server lost', async () => {
    const editedEntry = buildEntry({ text: 'Plan rent', updatedAt: '2027-03-09T09:00:00.000Z' });
    const { context, server } = await createSyncDevice([editedEntry]);
    server.restoreBackup([buildEntry({ text: 'Plan' })]);

    await syncAccount(context);

    expect(server.listRows('journalEntry')).toMatchObject([{ text: 'Plan rent' }]);
  });

  test('repeats a deletion that the server lost', async () => {
    const { context, server } = await createDeviceWithDeletedEntry();
    server.restoreBackup([buildEntry()]);

    await syncAccount(context);

    expect(server.listRows('journalEntry')).toEqual([]);
  });

  test('returns a habit before its logs', async () => {
    const rows = [buildHabitLog('habit-1', '2027-03-09'), buildHabit()];
    const { context, server } = await createSyncDevice(rows);
    server.restoreBackup([]);

    await syncAccount(context);

    expect(server.listRequestBodies('/sync')).toMatchObject([
      { items: [{ entity: 'habit' }, { entity: 'habitLog' }] },
    ]);
  });

  test('sends nothing for a row that the backup holds', async () => {
    const { context, server } = await createSyncDevice([buildEntry()]);
    server.restoreBackup([buildEntry()]);

    await syncAccount(context);

    expect(server.listRequestBodies('/sync')).toEqual([]);
  });

  test('removes a server-written row that the server lacks', async () => {
    const { context, orm, server } = await createSyncDevice([buildReport()]);
    server.restoreBackup([]);

    await syncAccount(context);

    expect(await readRows(orm, 'report')).toEqual([]);
  });
});

describe('a change that is queued around a restore', () => {
  test('does not displace a lost edit of the same row', async () => {
    const editedTask = buildTask({ note: 'Asked for help', updatedAt: LATER_TIME });
    const { context, server } = await createSyncDevice([editedTask]);
    server.restoreBackup([buildTask()]);
    await saveChange(context, { entity: 'dayTask', id: editedTask.id, fields: SKIP });

    await syncAccount(context);

    expect(server.listRows('dayTask')).toMatchObject([{ note: 'Asked for help', ...SKIP }]);
  });

  test('is sent after the lost row that it depends on', async () => {
    const { context, server } = await createSyncDevice([buildHabit()]);
    server.restoreBackup([]);
    const fields = { habitId: 'habit-1', date: TODAY, done: true };
    await saveChange(context, { entity: 'habitLog', id: `habit-1:${TODAY}`, fields });

    await syncAccount(context);

    expect(server.listRequestBodies('/sync').at(-1)).toMatchObject({
      items: [{ entity: 'habit' }, { entity: 'habitLog' }],
    });
  });

  test('keeps its row in an interrupted recovery', async () => {
    const device = await createSyncDevice([buildHabit({ name: 'Walk' })]);
    device.server.restoreBackup([]);
    await interruptRecovery(device.context);
    await saveChange(device.context, { entity: 'habit', id: 'habit-1', fields: { name: 'Run' } });

    await syncAccount(device.context);

    expect(device.server.listRows('habit')).toMatchObject([{ name: 'Run' }]);
  });
});

describe('an entry that another device changed after the restore', () => {
  test.each([
    { age: 'later', deviceTime: EARLIER_TIME, serverTime: LATER_TIME },
    { age: 'earlier', deviceTime: LATER_TIME, serverTime: EARLIER_TIME },
  ])('is sent without baseText when the other edit is $age', async ({ deviceTime, serverTime }) => {
    const deviceEntry = buildEntry({ text: 'Plan rent', updatedAt: deviceTime });
    const { context, server } = await createSyncDevice([deviceEntry]);
    server.restoreBackup([buildEntry({ text: 'Plan trip', updatedAt: serverTime })]);

    await syncAccount(context);

    expect(server.listRequestBodies('/sync')).toMatchObject([
      { items: [{ fields: { text: 'Plan rent' }, baseText: null, updatedAt: deviceTime }] },
    ]);
  });

  test('survives a deletion that the server lost', async () => {
    const { context, server } = await createDeviceWithDeletedEntry();
    server.restoreBackup([buildEntry({ text: 'Plan trip', updatedAt: LATER_TIME })]);

    await syncAccount(context);

    expect(server.listRows('journalEntry')).toMatchObject([{ text: 'Plan trip' }]);
  });

  test('is sent when the other device deleted it', async () => {
    const { context, server } = await createSyncDevice([buildEntry({ text: 'Plan rent' })]);
    server.restoreBackup([{ ...buildEntry(), fields: null }]);

    await syncAccount(context);

    expect(server.listRequestBodies('/sync')).toMatchObject([
      { items: [{ fields: { text: 'Plan rent' }, baseText: null }] },
    ]);
  });

  test('keeps the baseText of a queued deletion', async () => {
    const { context, server } = await createSyncDevice([buildEntry({ text: 'Plan' })]);
    server.restoreBackup([buildEntry({ text: 'Plan trip', updatedAt: LATER_TIME })]);
    await saveChange(context, {
      entity: 'journalEntry',
      id: 'entry-1',
      fields: null,
      baseText: 'Plan',
    });

    await syncAccount(context);

    expect(server.listRequestBodies('/sync').at(-1)).toMatchObject({
      items: [{ op: 'delete', baseText: 'Plan' }],
    });
  });

  test("is not sent when the server's text contains the device's", async () => {
    const { context, server } = await createSyncDevice([buildEntry({ text: 'Plan' })]);
    server.restoreBackup([buildEntry({ text: 'Plan trip', updatedAt: LATER_TIME })]);

    await syncAccount(context);

    expect(server.listRequestBodies('/sync')).toEqual([]);
  });
});

test('repeats a lost completion of a task that another device changed later', async () => {
  const completion = { completedAt: EARLIER_TIME, completedOn: '2027-03-08' };
  const { context, server } = await createSyncDevice([
    buildTask({ ...completion, updatedAt: EARLIER_TIME }),
  ]);
  server.restoreBackup([buildTask({ ...SKIP, updatedAt: LATER_TIME })]);

  await syncAccount(context);

  expect(server.listRows('dayTask')).toMatchObject([completion]);
});

test('returns the note of a task that the backup lacks as a journal entry', async () => {
  const task = buildTask({ note: 'Asked for help', completedOn: '2027-03-08' });
  const { context, server } = await createSyncDevice([task]);
  server.restoreBackup([]);

  await syncAccount(context);

  expect(server.listRows('journalEntry')).toMatchObject([
    { text: 'Asked for help', localDate: '2027-03-08' },
  ]);
});

test('counts a row as unsent until the restored server confirms it', async () => {
  const { context, orm, server } = await createSyncDevice([buildEntry()]);
  server.restoreBackup([]);

  await interruptRecovery(context);

  expect(await countUnsentChanges(orm)).toBe(1);
});
