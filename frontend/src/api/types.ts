import type { paths } from './generated/schema';

interface JsonContent<Body> {
  content: { 'application/json': Body };
}

/** The JSON body of a route's request. */
export type RequestBody<
  Path extends keyof paths,
  Method extends keyof paths[Path] = 'post',
> = paths[Path][Method] extends { requestBody?: JsonContent<infer Body> } ? Body : never;

export type ChangesResponse =
  paths['/changes']['get']['responses'][200]['content']['application/json'];
export type SyncResponse = paths['/sync']['post']['responses'][200]['content']['application/json'];
export type SyncResult = SyncResponse['results'][number];
export type SyncItem = RequestBody<'/sync'>['items'][number];

/** A row or tombstone as the server sends it. */
export type ServerRow = ChangesResponse['rows'][number];

export type Entity = ServerRow['entity'];
type FieldsByEntity = { [R in ServerRow as R['entity']]: NonNullable<R['fields']> };
export type Fields<E extends Entity> = FieldsByEntity[E];

/** A row as screens read it, for example `Row<'habit'>`. */
export type Row<E extends Entity> = Fields<E> & { id: string };

export type WritableEntity = SyncItem['entity'];
export type WritableFields<E extends WritableEntity> = Partial<
  Pick<Fields<E>, keyof NonNullable<Extract<SyncItem, { entity: E }>['fields']> & keyof Fields<E>>
>;
