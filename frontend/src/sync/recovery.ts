import type { Fields } from '../api/types';
import { getLocalDate } from '../domain/calendarDate';
import { countCharacters } from '../domain/text';
import type { Write } from '../storage/accountDatabase';
import { type NewQueuedItem, prependItems } from '../storage/queueQueries';
import {
  removeRow,
  selectUnconfirmedRows,
  type StoredRow,
  upsertRows,
} from '../storage/rowQueries';
import { getUpdatedAt } from './applyItem';
import type { SyncContext } from './context';
import { planChange } from './saveChange';
import { type AnyWriteRules, getWriteRules, WRITABLE_ENTITIES } from './writableEntities';

type FieldValues = Record<string, unknown>;

function getText(fields: object | null, { textFieldName }: AnyWriteRules): string {
  const text = textFieldName && (fields as FieldValues | null)?.[textFieldName];
  return typeof text === 'string' ? text : '';
}

/**
 * The server's text is either an earlier version of the device's or another device's edit, and
 * nothing tells them apart. Without baseText, the server keeps the losing text as a conflict copy.
 */
function selectBaseText(row: StoredRow, rules: AnyWriteRules, serverFields: object): string | null {
  const serverText = getText(serverFields, rules);
  const isSuperseded = row.fields === null || getText(row.fields, rules).includes(serverText);
  return isSuperseded && serverText !== '' ? serverText : null;
}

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
    baseText: selectBaseText(row, rules, serverFields),
    updatedAt: getUpdatedAt(deviceFields) ?? now,
    queuedAt: now,
    editorId: null,
  };
}

function isCompleted(fields: object | null): boolean {
  return Boolean((fields as FieldValues | null)?.completedAt);
}

/** When it cannot tell a lost change from an outdated copy, it favours keeping the text. */
function hasLostChange(row: StoredRow, rules: AnyWriteRules, serverFields: object | null): boolean {
  const hasLostText = !getText(serverFields, rules).includes(getText(row.fields, rules));
  if (serverFields === null) return hasLostText;

  const serverUpdatedAt = getUpdatedAt(serverFields) ?? '';
  if (row.fields === null) {
    // Any revision but the deleted one can hold text that the member has not seen.
    return rules.textFieldName === undefined || row.lastUpdatedAt === serverUpdatedAt;
  }
  const hasLostCompletion = isCompleted(row.fields) && !isCompleted(serverFields);
  return hasLostText || hasLostCompletion || (getUpdatedAt(row.fields) ?? '') > serverUpdatedAt;
}

/**
 * After the server was restored from a backup: returns the item that repeats this device's edit or
 * deletion of storedRow, or null when there is none to repeat.
 */
export function buildRecoveryItem(
  context: SyncContext,
  storedRow: StoredRow,
  serverFields: object | null,
): NewQueuedItem | null {
  const rules = getWriteRules(storedRow.entity);
  if (!rules || !hasLostChange(storedRow, rules, serverFields)) return null;
  return buildItem(context, storedRow, rules, { ...serverFields });
}

/** Saves a lost task's note as a journal entry. With the task's id, two devices create one entry. */
async function planNoteEntry(context: SyncContext, taskRow: StoredRow): Promise<Write[]> {
  const task = taskRow.fields as Fields<'dayTask'> | null;
  if (!task?.note || countCharacters(task.note) === 0) return [];
  const localDate = task.completedOn ?? getLocalDate(new Date(task.updatedAt));
  const fields = { text: task.note, localDate };
  return planChange(context, { entity: 'journalEntry', id: taskRow.id, fields });
}

/**
 * Handles the rows that the restored server lacks: queues those that a device can create, ahead of
 * the changes that depend on them, and removes the rest.
 */
export async function planMissingRows(context: SyncContext): Promise<Write[]> {
  const { orm } = context.database;
  const missingRows = (await selectUnconfirmedRows(orm)).sort(
    (first, second) =>
      WRITABLE_ENTITIES.indexOf(first.entity) - WRITABLE_ENTITIES.indexOf(second.entity),
  );
  const writes: Write[] = [];
  const keptRows: StoredRow[] = [];
  const items: NewQueuedItem[] = [];

  for (const row of missingRows) {
    const rules = getWriteRules(row.entity);
    if (rules?.initialFields) {
      keptRows.push({ ...row, isUnconfirmed: false });
      items.push(buildItem(context, row, rules, {}));
    } else {
      if (row.entity === 'dayTask') writes.push(...(await planNoteEntry(context, row)));
      writes.push(removeRow(orm, row));
    }
  }
  return [...(await prependItems(orm, items)), ...upsertRows(orm, keptRows), ...writes];
}
