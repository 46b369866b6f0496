import { getWeekStart } from '../../domain/calendarDate';
import { useToday } from '../../hooks/useDeviceState';
import { useLatestRow, useRows } from '../../hooks/useRows';

/** True when a done task, a ticked habit or a journal entry qualifies this week for a letter. */
export function useHasActivityThisWeek(): boolean {
  const weekStart = getWeekStart(useToday());
  const path = useLatestRow('path', 'active');
  const hasTask = useRows('dayTask', path ? { group: path.id } : null, (tasks) =>
    tasks.some(({ completedOn }) => completedOn !== null && completedOn >= weekStart),
  );
  const hasTick = useRows('habitLog', { from: weekStart }, (logs) => logs.some(({ done }) => done));
  const hasEntry = useRows(
    'journalEntry',
    { from: weekStart, limit: 1 },
    (entries) => entries.length > 0,
  );
  return [hasTask, hasTick, hasEntry].includes(true);
}
