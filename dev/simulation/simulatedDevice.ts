import { randomUUID } from 'node:crypto';

import { type AccountApi, createAccountApi } from '../../frontend/src/api/client';
import {
  type AccountDatabase,
  openAccountDatabase,
} from '../../frontend/src/storage/accountDatabase';
import type { SyncContext } from '../../frontend/src/sync/context';
import type { TextEditor, TextTarget } from '../../frontend/src/sync/textEditor';
import { FakeDatabaseService } from '../app/fakes/FakeDatabaseService';
import { testStackConfig } from '../stack/testStackConfig';

export interface OpenEditor {
  editor: TextEditor;
  target: TextTarget;
  /** What the editor shows. Each word is typed once in the whole run. */
  words: string[];
}

/** A phone that runs the app's own storage and sync code, with a clock that can be wrong. */
export class SimulatedDevice implements SyncContext {
  readonly api: AccountApi;
  readonly clock = { getCurrentTime: () => new Date(Date.now() + this.clockSkewMs) };
  readonly createId = randomUUID;
  clockSkewMs = 0;
  database: AccountDatabase;
  openEditor: OpenEditor | null = null;
  private readonly files: FakeDatabaseService;

  private constructor(api: AccountApi, files: FakeDatabaseService, database: AccountDatabase) {
    this.api = api;
    this.files = files;
    this.database = database;
  }

  static async create(
    token: string,
    fetch: (request: Request) => Promise<Response>,
  ): Promise<SimulatedDevice> {
    const api = createAccountApi({ baseUrl: testStackConfig.apiUrl, fetch }, token, (reason) => {
      throw new Error(`The session ended with reason ${reason}`);
    });
    const files = new FakeDatabaseService();
    return new SimulatedDevice(api, files, await openAccountDatabase(await files.open('account')));
  }

  /** Keeps only what is in the SQLite file. */
  async restart(): Promise<void> {
    this.openEditor = null;
    await this.database.close();
    this.database = await openAccountDatabase(await this.files.open('account'));
  }

  async destroy(): Promise<void> {
    await this.files.delete('account');
  }
}
