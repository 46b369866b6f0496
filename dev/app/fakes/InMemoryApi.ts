import type { paths } from '../../../frontend/src/api/generated/schema';
import type {
  ChangesResponse,
  Entity,
  Row,
  ServerRow,
  SyncItem,
  SyncResponse,
  SyncResult,
} from '../../../frontend/src/api/types';
import type { Clock } from '../../../frontend/src/platform/clock';
import { applyItem } from '../../../frontend/src/sync/applyItem';
import { createCannedHandlers, type RouteHandlers } from './cannedHandlers';

export type ApiPath = keyof paths;

/** A row without the version, which the server assigns. */
export type RowInput = Omit<ServerRow, 'version' | 'deleted' | 'fields'> & {
  fields: object | null;
};

interface Fault {
  status: number;
  code: string;
}

/** The API for screen tests: it stores rows, answers with canned JSON, and can delay or fail. */
export class InMemoryApi {
  readonly requests: { path: string; body: unknown }[] = [];
  /** Replace an entry to change what a route answers. */
  readonly handlers: RouteHandlers;
  /** While set, `/sync` rejects every item with this code. */
  rejectionCode: string | null = null;
  syncEpoch = 'first-epoch';

  private readonly rows = new Map<string, ServerRow>();
  private readonly faults = new Map<string, Fault | 'unreachable'>();
  private readonly holds = new Map<string, Promise<void>>();
  private readonly clock: Clock;
  private version = 0;

  constructor(clock: Clock) {
    this.clock = clock;
    this.handlers = {
      ...createCannedHandlers(this, clock),
      '/sync': ({ items }) => this.applyItems(items),
    };
  }

  /** Stores rows under new versions and returns them as the server would send them. */
  putRows(rows: RowInput[]): ServerRow[] {
    return rows.map((input) => {
      this.version += 1;
      const row = { ...input, version: this.version, deleted: input.fields === null } as ServerRow;
      this.rows.set(`${row.entity}/${row.id}`, row);
      return row;
    });
  }

  patchRow<E extends Entity>(entity: E, id: string, changes: Partial<Row<E>>): ServerRow[] {
    const fields = { ...this.rows.get(`${entity}/${id}`)?.fields, ...changes };
    return this.putRows([{ entity, id, fields }]);
  }

  listRows<E extends Entity>(entity: E): Row<E>[] {
    return [...this.rows.values()]
      .filter((row) => row.entity === entity && !row.deleted)
      .map((row) => ({ ...row.fields, id: row.id }) as Row<E>);
  }

  listRequestBodies(path: ApiPath): unknown[] {
    return this.requests.filter((request) => request.path === path).map(({ body }) => body);
  }

  /** Makes path answer with an error, or not at all, until the returned function is called. */
  failRoute(path: ApiPath, fault: Fault | 'unreachable' = 'unreachable'): () => void {
    this.faults.set(path, fault);
    return () => this.faults.delete(path);
  }

  /** Delays the responses of path until the returned function is called. */
  holdRoute(path: ApiPath): () => void {
    let release = (): void => undefined;
    this.holds.set(path, new Promise((resolve) => (release = resolve)));
    return release;
  }

  /** Replaces the stored rows and changes the epoch, as the restore procedure does. */
  restoreBackup(rows: RowInput[]): void {
    this.rows.clear();
    this.version = 0;
    this.syncEpoch = `${this.syncEpoch}-restored`;
    this.putRows(rows);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const { pathname: path, searchParams } = new URL(request.url);
    const bodyText = await request.text();
    const body: unknown = bodyText ? JSON.parse(bodyText) : undefined;
    this.requests.push({ path, body });
    await this.holds.get(path);

    const fault = this.faults.get(path);
    if (fault === 'unreachable') throw new TypeError('Network request failed');
    if (fault) return buildResponse({ code: fault.code, requestId: 'request-id' }, fault.status);
    if (path === '/changes') return buildResponse(this.listChanges(searchParams.get('since')), 200);

    const deviceEpoch = (body as { syncEpoch?: string | null } | undefined)?.syncEpoch;
    if (deviceEpoch && deviceEpoch !== this.syncEpoch) {
      return buildResponse({ code: 'sync_epoch_changed', requestId: 'request-id' }, 409);
    }

    const handleRequest = this.handlers[path as keyof RouteHandlers] as (body: unknown) => unknown;
    const responseBody = handleRequest(body);
    return buildResponse(responseBody, responseBody === undefined ? 204 : 200);
  };

  private listChanges(since: string | null): ChangesResponse {
    return {
      rows: [...this.rows.values()]
        .filter((row) => row.version > Number(since))
        .sort((first, second) => first.version - second.version),
      cursor: this.version,
      hasMore: false,
      syncEpoch: this.syncEpoch,
      serverTime: this.clock.getCurrentTime().toISOString(),
    };
  }

  private applyItems(items: SyncItem[]): SyncResponse {
    const results = items.map((item) => {
      const { id, entity, entityId } = item;
      const storedRow = this.rows.get(`${entity}/${entityId}`) ?? null;
      if (this.rejectionCode) {
        return { id, status: 'rejected', code: this.rejectionCode, row: storedRow } as SyncResult;
      }
      const fields = applyItem(storedRow?.fields ?? null, { ...item, fields: { ...item.fields } });
      const [row] = this.putRows([{ entity, id: entityId, fields }]);
      return { id, status: 'applied', row } as SyncResult;
    });
    return { results, serverTime: this.clock.getCurrentTime().toISOString() };
  }
}

function buildResponse(body: unknown, status: number): Response {
  return new Response(body === undefined ? null : JSON.stringify(body), { status });
}
