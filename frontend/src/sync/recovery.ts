import type { Write } from '../storage/accountDatabase';
import { insertItems, type NewQueuedItem } from '../storage/queueQueries';
import {
  removeRow,
  selectUnconfirmedRows,
  type StoredRow,
  upsertRows,
} from '../storage/rowQueries';
import { getUpdatedAt } from './applyItem';
import type { SyncContext } from './context';
import { type AnyWriteRules, getWriteRules, WRITABLE_ENTITIES } from './writableEntities';

type FieldValues = Record<string, unknown>;

function buildItem(
  context: SyncContext,
  row: StoredRow,
  rules: AnyWriteRules,
  serverFields: FieldValues,
): NewQueuedItem {
  const now = context.clock.getCurrentTime().toISOString();
  const deviceFields = row.fields as FieldValues | null;
  const changedNames = rules.fieldNames.filter(
    (name) => rules.initialFields !== undefined || deviceFields?.[name] !== serverFields[name],
  );
  return {
    id: context.createId(),
    entity: row.entity,
    entityId: row.id,
    op: deviceFields ? 'upsert' : 'delete',
    fields: deviceFields
      ? Object.fromEntries(changedNames.map((name) => [name, deviceFields[name]]))
      : {},
    // The restored text is an earlier version of the text on this device.
    baseText: (serverFields[rules.textFieldName ?? ''] as string | undefined) ?? null,
    updatedAt: getUpdatedAt(deviceFields) ?? now,
    queuedAt: now,
    editorId: null,
  };
}

/**
 * After the server was restored from a backup: returns the item that repeats this device's later
 * edit or deletion of storedRow, or null when serverFields is as recent as the device's copy.
 */
export function buildRecoveryItem(
  context: SyncContext,
  storedRow: StoredRow,
  serverFields: object | null,
): NewQueuedItem | null {
  const rules = getWriteRules(storedRow.entity);
  if (!rules || serverFields === null) return null;

  const isDeleted = storedRow.fields === null;
  const isNewer = (getUpdatedAt(storedRow.fields) ?? '') > (getUpdatedAt(serverFields) ?? '');
  if (!isDeleted && !isNewer) return null;
  return buildItem(context, storedRow, rules, serverFields as FieldValues);
}

/**
 * Handles the rows that the restored server lacks: queues those that a device can create, and
 * removes the rest.
 */
export async function planMissingRows(context: SyncContext): Promise<Write[]> {
  const { orm } = context.database;
  const missingRows = (await selectUnconfirmedRows(orm)).sort(
    (first, second) =>
      WRITABLE_ENTITIES.indexOf(first.entity) - WRITABLE_ENTITIES.indexOf(second.entity),
  );
  const removals: Write[] = [];
  const keptRows: StoredRow[] = [];
  const items: NewQueuedItem[] = [];

  for (const row of missingRows) {
    const rules = getWriteRules(row.entity);
    if (rules?.initialFields) {
      keptRows.push({ ...row, isUnconfirmed: false });
      items.push(buildItem(context, row, rules, {}));
    } else {
      removals.push(removeRow(orm, row));
    }
  }
  return [...removals, ...upsertRows(orm, keptRows), ...insertItems(orm, items)];
}
