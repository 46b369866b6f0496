import type { Entity } from '../../api/types';
import { findTypedText } from '../../domain/unsyncedChanges';
import { useRow } from '../../hooks/useRows';
import type { QueuedItem } from '../../storage/queueQueries';

/** The name of the habit, task or other row that item changes. */
export function useRowName({ entity, entityId, fields }: QueuedItem): string | null | undefined {
  const isHabitLog = entity === 'habitLog';
  return useRow(
    isHabitLog ? 'habit' : (entity as Entity),
    isHabitLog ? String(fields.habitId) : entityId,
    (row) => row && findTypedText(row),
  );
}
