import { readRows } from '../../sync/readRows';
import { buildEntry, buildUser, TODAY, USER_ID } from '../../testing/rowBuilders';
import { startFakeRuntime } from '../../testing/startFakeRuntime';
import { CREDENTIALS_KEY } from '../sessionStore';

const ACCOUNT_FILE = `account-${USER_ID}.db`;
const UNAUTHORIZED = { status: 401, code: 'unauthorized' };
const NEW_ENTRY = {
  entity: 'journalEntry',
  id: 'entry-1',
  fields: { text: 'Written offline', localDate: TODAY },
} as const;

const settlePromises = () => new Promise(setImmediate);

async function startWithUnsentEntry() {
  const fakes = await startFakeRuntime({ isOnline: false });
  await fakes.getAccount().saveChange(NEW_ENTRY);
  await settlePromises();
  return { ...fakes, session: fakes.runtime.session };
}

test('opens the stored account while the server does not answer', async () => {
  const { api, services } = await startFakeRuntime({ rows: [buildEntry()] });
  api.failRoute('/changes');

  const { getAccount } = await startFakeRuntime({ api, services });

  expect(await readRows(getAccount().database.orm, 'journalEntry')).toHaveLength(1);
});

test('pushes the queue when the connection returns', async () => {
  const { api, services } = await startWithUnsentEntry();

  services.networkMonitor.setOnline(true);
  await settlePromises();

  expect(api.listRows('journalEntry')).toMatchObject([{ text: 'Written offline' }]);
});

test('pulls when the server announces a change', async () => {
  const { api, getAccount, services } = await startFakeRuntime();
  const [row] = api.putRows([buildEntry()]);

  services.liveUpdates.emitChange(Number(row?.version));
  await settlePromises();

  expect(await readRows(getAccount().database.orm, 'journalEntry')).toHaveLength(1);
});

test('reports a changed time zone on foreground', async () => {
  const { api, services } = await startFakeRuntime();
  services.clock.timezone = 'Europe/Lisbon';

  services.appLifecycle.setState('active');
  await settlePromises();

  expect(api.listRows('user')).toMatchObject([{ timezone: 'Europe/Lisbon' }]);
});

test('sends an entry once after a 401 and a new sign-in', async () => {
  const { api, services, session } = await startWithUnsentEntry();
  const restoreRoute = api.failRoute('/sync', UNAUTHORIZED);
  services.networkMonitor.setOnline(true);
  await settlePromises();
  restoreRoute();

  await session.signIn('member@example.com', '004217');
  await settlePromises();

  expect(api.listRows('journalEntry')).toMatchObject([{ text: 'Written offline' }]);
});

test('ends the session on a 401', async () => {
  const { api, getAccount, runtime } = await startFakeRuntime();
  api.failRoute('/changes', UNAUTHORIZED);

  await getAccount().sync.syncNow();

  expect(runtime.session.store.getState()).toEqual({ account: null, endReason: 'expired' });
});

test('deletes the file when the server says that the account was deleted', async () => {
  const { api, getAccount, services } = await startFakeRuntime();
  api.failRoute('/changes', { status: 410, code: 'account_deleted' });

  await getAccount().sync.syncNow();
  await settlePromises();

  expect(services.databases.listNames()).toEqual([]);
});

test('declines an open consent prompt when the session ends', async () => {
  const { api, getAccount, runtime } = await startFakeRuntime();
  const resolveConsent = jest.fn();
  runtime.overlayStore.setState({ resolveConsent });
  api.failRoute('/changes', UNAUTHORIZED);

  await getAccount().sync.syncNow();

  expect(resolveConsent).toHaveBeenCalledWith(false);
});

test('reports a failed read after a live update as a failed pass', async () => {
  const { getAccount, services } = await startFakeRuntime();
  await getAccount().database.close();

  services.liveUpdates.emitChange(1);
  await settlePromises();

  expect(getAccount().sync.statusStore.getState().hasLastPassFailed).toBe(true);
});

describe('sign-out', () => {
  test('deletes the file when nothing is unsent', async () => {
    const { getAccount, runtime, services } = await startFakeRuntime({ rows: [buildEntry()] });

    await runtime.session.signOut(getAccount());

    expect(services.databases.listNames()).toEqual([]);
  });

  test('deletes the token', async () => {
    const { getAccount, runtime, services } = await startFakeRuntime();

    await runtime.session.signOut(getAccount());

    expect(await services.secureStorage.getItem(CREDENTIALS_KEY)).toBeNull();
  });

  test('deletes the token when the file cannot be deleted', async () => {
    const { getAccount, runtime, services } = await startFakeRuntime();
    jest.spyOn(services.databases, 'delete').mockRejectedValue(new Error('disk I/O error'));

    await runtime.session.signOut(getAccount()).catch(() => undefined);

    expect(await services.secureStorage.getItem(CREDENTIALS_KEY)).toBeNull();
  });

  test("ends the server's session when the token cannot be deleted", async () => {
    const { api, getAccount, runtime, services } = await startFakeRuntime();
    jest.spyOn(services.secureStorage, 'deleteItem').mockRejectedValue(new Error('keychain error'));

    await runtime.session.signOut(getAccount()).catch(() => undefined);

    expect(api.listRequestBodies('/auth/signout')).toHaveLength(1);
  });

  test('closes the live connection', async () => {
    const { getAccount, runtime, services } = await startFakeRuntime();

    await runtime.session.signOut(getAccount());

    expect(services.liveUpdates.connectedToken).toBeNull();
  });

  test('counts queued rows and drafts as unsent', async () => {
    const { getAccount, session } = await startWithUnsentEntry();
    await getAccount().saveDraft('assessment', { answers: {} });

    expect(await session.prepareSignOut(getAccount())).toBe(2);
  });

  test('keeps the file when a change is unsent', async () => {
    const { getAccount, services, session } = await startWithUnsentEntry();

    await session.signOut(getAccount());

    expect(services.databases.listNames()).toEqual([ACCOUNT_FILE]);
  });

  test("keeps unsent text out of the next account's requests", async () => {
    const { api, getAccount, services, session } = await startWithUnsentEntry();
    await session.signOut(getAccount());
    api.handlers['/auth/verify'] = () => ({
      token: 'other-token',
      user: { id: 'user-2', ...buildUser().fields },
    });

    services.networkMonitor.setOnline(true);
    await session.signIn('other@example.com', '004217');
    await getAccount().sync.syncNow();

    expect(api.listRequestBodies('/sync')).toEqual([]);
  });
});
