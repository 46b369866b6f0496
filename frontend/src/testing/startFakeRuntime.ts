import { createFakeServices, type FakeServices } from '../../../dev/app/fakes/createFakeServices';
import { InMemoryApi, type RowInput } from '../../../dev/app/fakes/InMemoryApi';
import type { Account, Credentials } from '../store/account';
import { type Runtime, startRuntime } from '../store/runtime';
import { CREDENTIALS_KEY } from '../store/sessionStore';
import { buildUser, USER_ID } from './rowBuilders';

export interface FakeRuntimeOptions {
  /** The server's rows, already pulled. A free member's user row is added unless one is given. */
  rows?: RowInput[];
  /** Pass the services and api of an earlier runtime to simulate a restart. */
  services?: FakeServices;
  api?: InMemoryApi;
  isSignedIn?: boolean;
  isOnline?: boolean;
}

export interface FakeRuntime {
  runtime: Runtime;
  services: FakeServices;
  api: InMemoryApi;
  /** Returns the signed-in account; throws while signed out. */
  getAccount: () => Account;
}

const runningRuntimes: Runtime[] = [];

afterEach(() => {
  for (const runtime of runningRuntimes.splice(0)) runtime.stop();
});

export async function startFakeRuntime(options: FakeRuntimeOptions = {}): Promise<FakeRuntime> {
  const {
    rows = [],
    services = createFakeServices(),
    isSignedIn = true,
    isOnline = true,
  } = options;
  const api = options.api ?? new InMemoryApi(services.clock);
  api.putRows(options.api ? rows : [buildUser(), ...rows]);
  if (isSignedIn) {
    const credentials: Credentials = { token: 'token', userId: USER_ID };
    await services.secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  const runtime = await startRuntime({ ...services, fetch: api.fetch });
  runningRuntimes.push(runtime);
  await runtime.session.store.getState().account?.sync.syncNow();
  services.networkMonitor.setOnline(isOnline);

  function getAccount(): Account {
    const { account } = runtime.session.store.getState();
    if (!account) throw new Error('getAccount requires a signed-in session');
    return account;
  }

  return { runtime, services, api, getAccount };
}
