import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { SeededAccount } from '../../dev/stack/controls';
import { testStackConfig } from '../../dev/stack/testStackConfig';
import type { paths } from '../../frontend/src/api/generated/schema';
import type {
  Entity,
  Row,
  ServerRow,
  SyncItem,
  WritableEntity,
  WritableFields,
} from '../../frontend/src/api/types';

/** A member's account, as seen through the API. It arranges and checks server state. */
export class Account {
  readonly email: string;
  readonly token: string;
  readonly userId: string;
  readonly timezone: string;
  readonly api: Client<paths>;

  constructor(
    { email, token, user }: SeededAccount,
    private readonly getCurrentTime: () => Date,
  ) {
    this.email = email;
    this.token = token;
    this.userId = user.id;
    this.timezone = user.timezone;
    this.api = createClient<paths>({
      baseUrl: testStackConfig.apiUrl,
      headers: { Authorization: `Bearer ${token}` },
    });
  }

  /** Returns the id and fields of each row of `entity` that is not deleted, in version order. */
  async fetchRows<E extends Entity>(entity: E): Promise<Row<E>[]> {
    const rows = await this.fetchChanges(0);
    return rows
      .filter((row) => row.entity === entity && !row.deleted)
      .map((row) => ({ id: row.id, ...row.fields }) as Row<E>);
  }

  /** Writes a row through POST /sync, as another device would, and returns its id. */
  async upsertRow<E extends WritableEntity>(
    entity: E,
    fields: WritableFields<E>,
    entityId: string = randomUUID(),
  ): Promise<string> {
    const updatedAt = this.getCurrentTime().toISOString();
    const item = {
      id: randomUUID(),
      entity,
      entityId,
      op: 'upsert',
      fields,
      updatedAt,
    } as SyncItem;
    const { data, error } = await this.api.POST('/sync', { body: { items: [item] } });
    if (data?.results[0]?.status !== 'applied') {
      throw new Error(`POST /sync did not apply the ${entity}: ${JSON.stringify(data ?? error)}`);
    }
    return entityId;
  }

  private async fetchChanges(since: number): Promise<ServerRow[]> {
    const { data, error } = await this.api.GET('/changes', { params: { query: { since } } });
    if (!data) {
      throw new Error(`GET /changes failed: ${JSON.stringify(error)}`);
    }
    return data.hasMore ? [...data.rows, ...(await this.fetchChanges(data.cursor))] : data.rows;
  }
}
