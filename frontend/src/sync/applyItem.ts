import type { NewQueuedItem } from '../storage/queueQueries';
import { getWriteRules } from './writableEntities';

type Change = Pick<NewQueuedItem, 'entity' | 'op' | 'fields' | 'updatedAt'>;

export function getUpdatedAt(fields: object | null | undefined): string | undefined {
  return (fields as { updatedAt?: string } | null | undefined)?.updatedAt;
}

function buildNewFields({ entity, fields, updatedAt }: Change): object | null {
  const rules = getWriteRules(entity);
  if (!rules?.initialFields || !rules.fieldNames.every((name) => name in fields)) return null;
  return { ...rules.initialFields, ...fields, createdAt: updatedAt, updatedAt };
}

/**
 * Returns the fields that a row shows while item is queued; null stands for a missing or deleted
 * row. The server decides the lasting result.
 */
export function applyItem(fields: object | null, item: Change): object | null {
  if (item.op === 'delete') return null;
  if (fields === null) return buildNewFields(item);

  const storedUpdatedAt = getUpdatedAt(fields) ?? item.updatedAt;
  const updatedAt = storedUpdatedAt > item.updatedAt ? storedUpdatedAt : item.updatedAt;
  return { ...fields, ...item.fields, updatedAt };
}
