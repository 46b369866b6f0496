import { createSyncDevice } from '../../testing/createSyncDevice';
import { buildGoal, buildHabit } from '../../testing/rowBuilders';
import type { SyncContext } from '../context';
import { discardRejectedItem, readFailedItems, requeueRejectedItem } from '../failedItems';
import { readRow } from '../readRows';
import { saveChange } from '../saveChange';
import { storeServerRows } from '../storeServerRows';
import { syncAccount } from '../syncAccount';

const RENAME = { entity: 'habit', id: 'habit-1', fields: { name: 'Run' } } as const;
const NEW_GOAL = {
  entity: 'goal',
  id: 'goal-1',
  fields: { title: 'Move', targetDate: null },
} as const;

async function attemptSync(context: SyncContext, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await syncAccount(context).catch(() => undefined);
  }
}

async function createDeviceWithQueuedRename() {
  const device = await createSyncDevice([buildHabit({ name: 'Walk' })]);
  await saveChange(device.context, RENAME);
  return device;
}

async function createDeviceWithRejectedGoal() {
  const device = await createSyncDevice();
  await saveChange(device.context, NEW_GOAL);
  device.server.rejectionCode = 'subscription_required';
  await syncAccount(device.context);
  device.server.rejectionCode = null;
  const [rejectedItem] = await readFailedItems(device.orm);
  if (!rejectedItem) throw new Error('The goal was not rejected');
  return { ...device, rejectedItem };
}

test('removes an applied item from the queue', async () => {
  const { context, readQueue } = await createDeviceWithQueuedRename();

  await syncAccount(context);

  expect(await readQueue()).toEqual([]);
});

test('stores the returned row when the item lost and the pull has nothing new', async () => {
  const { context, orm, server } = await createDeviceWithQueuedRename();
  const row = { ...buildHabit({ name: 'Walk' }), version: 1, deleted: false };
  server.handlers['/sync'] = ({ items }) => ({
    results: items.map(({ id }) => ({ id, status: 'applied', row })),
    serverTime: '2027-03-10T09:00:00.000Z',
  });

  await syncAccount(context);

  expect(await readRow(orm, 'habit', 'habit-1')).toMatchObject({ name: 'Walk' });
});

test('applies queued items over a stored server row', async () => {
  const { context, orm, server } = await createDeviceWithQueuedRename();

  await storeServerRows(context, server.patchRow('habit', 'habit-1', { weekdays: [0] }));

  expect(await readRow(orm, 'habit', 'habit-1')).toMatchObject({ name: 'Run', weekdays: [0] });
});

test('ignores a server row that is older than the stored one', async () => {
  const { context, orm, server } = await createSyncDevice();
  const olderRows = server.putRows([buildGoal({ stepsStatus: 'pending' })]);
  server.putRows([buildGoal({ stepsStatus: 'ready' })]);
  await syncAccount(context);

  await storeServerRows(context, olderRows);

  expect(await readRow(orm, 'goal', 'goal-1')).toMatchObject({ stepsStatus: 'ready' });
});

test.each([
  { status: 500, code: 'internal_error' },
  { status: 401, code: 'unauthorized' },
])('keeps the item after status $status', async (fault) => {
  const { context, readQueue, server } = await createDeviceWithQueuedRename();
  server.failRoute('/sync', fault);

  await attemptSync(context, 1);

  expect(await readQueue()).toHaveLength(1);
});

test.each([
  { attemptCount: 4, expectedCount: 0 },
  { attemptCount: 5, expectedCount: 1 },
])('lists $expectedCount items after $attemptCount failed attempts', async (testCase) => {
  const { context, orm, server } = await createDeviceWithQueuedRename();
  server.failRoute('/sync');

  await attemptSync(context, testCase.attemptCount);

  expect(await readFailedItems(orm)).toHaveLength(testCase.expectedCount);
});

test('rejects an item that is too large for any request', async () => {
  const { context, orm, server } = await createDeviceWithQueuedRename();
  server.failRoute('/sync', { status: 413, code: 'payload_too_large' });

  await syncAccount(context);

  expect(await readFailedItems(orm)).toMatchObject([{ rejectionCode: 'too_large' }]);
});

test('sends 501 items in two requests', async () => {
  const { context, server } = await createSyncDevice([buildHabit()]);
  await Promise.all(Array.from({ length: 501 }, () => saveChange(context, RENAME)));

  await syncAccount(context);

  expect(server.listRequestBodies('/sync')).toMatchObject([
    { items: { length: 500 } },
    { items: { length: 1 } },
  ]);
});

describe('a rejected item', () => {
  test('keeps its text', async () => {
    const { rejectedItem } = await createDeviceWithRejectedGoal();

    expect(rejectedItem.fields).toMatchObject({ title: 'Move' });
  });

  test('no longer shows as a saved row', async () => {
    const { orm } = await createDeviceWithRejectedGoal();

    expect(await readRow(orm, 'goal', 'goal-1')).toBeNull();
  });

  test('blocks no later item', async () => {
    const { context, server } = await createDeviceWithRejectedGoal();

    await saveChange(context, { ...NEW_GOAL, id: 'goal-2' });
    await syncAccount(context);

    expect(server.listRows('goal')).toMatchObject([{ id: 'goal-2' }]);
  });

  test('reaches the server after a retry', async () => {
    const { context, rejectedItem, server } = await createDeviceWithRejectedGoal();

    await requeueRejectedItem(context, rejectedItem);
    await syncAccount(context);

    expect(server.listRows('goal')).toMatchObject([{ title: 'Move' }]);
  });

  test('leaves the list when discarded', async () => {
    const { context, orm, rejectedItem } = await createDeviceWithRejectedGoal();

    await discardRejectedItem(context, rejectedItem);

    expect(await readFailedItems(orm)).toEqual([]);
  });
});
