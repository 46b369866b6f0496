import { randomUUID } from 'node:crypto';

import { FakeClock } from '../../../dev/app/fakes/FakeClock';
import { FakeDatabaseService } from '../../../dev/app/fakes/FakeDatabaseService';
import { InMemoryApi, type RowInput } from '../../../dev/app/fakes/InMemoryApi';
import { createAccountApi } from '../api/client';
import { openAccountDatabase } from '../storage/accountDatabase';
import { selectPendingItems } from '../storage/queueQueries';
import type { SyncContext } from '../sync/context';
import { syncAccount } from '../sync/syncAccount';

/** A device without a sync loop, so that a test decides when each request is made. */
export async function createSyncDevice(rows: RowInput[] = []) {
  const serverClock = new FakeClock('2027-03-10T09:00:00Z');
  const clock = new FakeClock('2027-03-10T09:00:00Z');
  const server = new InMemoryApi(serverClock);
  const databases = new FakeDatabaseService();
  const database = await openAccountDatabase(await databases.open('account'));
  const connection = { baseUrl: 'https://api.understory.test', fetch: server.fetch };
  const api = createAccountApi(connection, 'token', () => undefined);
  const context: SyncContext = { api, clock, createId: randomUUID, database };
  server.putRows(rows);
  await syncAccount(context);

  return {
    clock,
    context,
    databases,
    orm: database.orm,
    server,
    readQueue: () => selectPendingItems(database.orm, 10_000),
  };
}
