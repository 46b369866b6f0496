import type { Entity, Fields } from '../api/types';
import { normalizeForSearch } from '../domain/text';
import type { RowKey, StoredRow } from '../storage/rowQueries';
import { getUpdatedAt } from './applyItem';

type RowIndex = Partial<Pick<StoredRow, 'groupKey' | 'sortKey' | 'searchText'>>;

function padNumber(value: number): string {
  return String(value).padStart(10, '0');
}

/**
 * What `group`, `from`, `to`, `search` and the order of a RowFilter mean for each entity. The keys
 * are stored, so a change here needs a device migration.
 */
const INDEXERS: { [E in Entity]: (fields: Fields<E>) => RowIndex } = {
  user: () => ({}),
  assessment: (fields) => ({ groupKey: fields.status, sortKey: fields.startedAt }),
  answer: (fields) => ({ groupKey: fields.assessmentId }),
  report: (fields) => ({ groupKey: fields.assessmentId, sortKey: fields.createdAt }),
  reportCorrection: (fields) => ({ groupKey: fields.reportId, sortKey: fields.createdAt }),
  path: (fields) => ({ groupKey: fields.status, sortKey: fields.createdAt }),
  dayTask: (fields) => ({ groupKey: fields.pathId, sortKey: padNumber(fields.dayNumber) }),
  habit: (fields) => ({
    groupKey: fields.archived ? 'archived' : 'active',
    sortKey: fields.createdAt,
  }),
  habitLog: (fields) => ({ groupKey: fields.habitId, sortKey: fields.date }),
  journalEntry: (fields) => ({
    sortKey: `${fields.localDate} ${fields.createdAt}`,
    searchText: normalizeForSearch(fields.text),
  }),
  chatMessage: (fields) => ({ sortKey: fields.createdAt }),
  savedStep: (fields) => ({ groupKey: fields.status, sortKey: fields.createdAt }),
  weeklyLetter: (fields) => ({ groupKey: fields.status, sortKey: fields.weekStart }),
  goal: (fields) => ({ sortKey: fields.createdAt }),
  goalStep: (fields) => ({ groupKey: fields.goalId, sortKey: padNumber(fields.order) }),
};

export function buildStoredRow(key: RowKey, version: number, fields: object | null): StoredRow {
  // A newer server can send an entity that this release does not know; it is stored without keys.
  const indexer = INDEXERS[key.entity as Entity] as ((fields: object) => RowIndex) | undefined;
  return {
    entity: key.entity,
    id: key.id,
    version,
    fields,
    groupKey: null,
    sortKey: null,
    searchText: null,
    lastUpdatedAt: getUpdatedAt(fields) ?? null,
    isUnconfirmed: false,
    ...(fields && indexer?.(fields)),
  };
}

export function formatRowKey(entity: string, id: string): string {
  return `${entity}/${id}`;
}
