import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The device's copy of each synced row, with its queued changes applied. */
export const rows = sqliteTable(
  'rows',
  {
    entity: text('entity').notNull(),
    id: text('id').notNull(),
    /** The server's version; 0 until the server has returned the row. */
    version: integer('version').notNull(),
    /** Null for a tombstone. */
    fields: text('fields', { mode: 'json' }).$type<object>(),
    groupKey: text('group_key'),
    sortKey: text('sort_key'),
    searchText: text('search_text'),
    /** The row's updatedAt. A tombstone keeps it, to identify the revision that was deleted. */
    lastUpdatedAt: text('last_updated_at'),
    /** True from a sync epoch change until the restored server returns the row. */
    isUnconfirmed: integer('is_unconfirmed', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entity, table.id] }),
    index('rows_by_sort_key').on(table.entity, table.sortKey, table.id),
    index('rows_by_group_key').on(table.entity, table.groupKey, table.sortKey, table.id),
  ],
);

/** Changes that the server has not accepted yet, in the order of `sequence`. */
export const syncItems = sqliteTable(
  'sync_items',
  {
    sequence: integer('sequence').primaryKey({ autoIncrement: true }),
    id: text('id').notNull().unique(),
    entity: text('entity').notNull(),
    entityId: text('entity_id').notNull(),
    op: text('op', { enum: ['upsert', 'delete'] }).notNull(),
    fields: text('fields', { mode: 'json' }).$type<Record<string, unknown>>().notNull(),
    baseText: text('base_text'),
    updatedAt: text('updated_at').notNull(),
    queuedAt: text('queued_at').notNull(),
    /** Identifies the open editor that autosaved the item. */
    editorId: text('editor_id'),
    /** Set before the first request; a sent item never changes. */
    isSent: integer('is_sent', { mode: 'boolean' }).notNull().default(false),
    /** The number of failed requests. */
    attempts: integer('attempts').notNull().default(0),
    rejectionCode: text('rejection_code'),
  },
  (table) => [index('sync_items_by_entity_id').on(table.entityId)],
);

function createKeyValueTable(name: string) {
  return sqliteTable(name, {
    key: text('key').primaryKey(),
    value: text('value', { mode: 'json' }).notNull(),
  });
}

export type KeyValueTable = ReturnType<typeof createKeyValueTable>;

/** The member's text that is not queued for the server. Sign-out counts each draft as unsent. */
export const drafts = createKeyValueTable('drafts');

/** Device-only state that holds none of the member's text, such as the sync cursor. */
export const settings = createKeyValueTable('settings');
