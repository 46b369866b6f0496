import { useMemo } from 'react';

import type { ReminderSource } from '../../domain/reminders';
import { getDailyTaskSource, listHabitSources } from '../../domain/reminderSources';
import { useToday } from '../../hooks/useDeviceState';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useLatestRow, useRows } from '../../hooks/useRows';
import { useIsSubscribed } from '../../hooks/useUser';

/** Null when there is no daily task reminder; undefined while it loads. */
function useDailyTaskSource(): ReminderSource | null | undefined {
  const isSubscribed = useIsSubscribed();
  const path = useLatestRow('path', 'active');
  const source = useRows('dayTask', path ? { group: path.id } : null, (tasks) =>
    path && isSubscribed !== undefined ? getDailyTaskSource(path, tasks, isSubscribed) : undefined,
  );
  return path === null ? null : source;
}

/** What to remind the member of; empty without permission; undefined while it loads. */
export function useReminderSources(): ReminderSource[] | undefined {
  const { permission } = useReminderPermission();
  const habits = useRows('habit', { group: 'active' });
  const logs = useRows('habitLog', { from: useToday() });
  const taskSource = useDailyTaskSource();

  return useMemo(() => {
    if (!permission || !habits || !logs || taskSource === undefined) return undefined;
    if (permission !== 'granted') return [];
    return [...listHabitSources(habits, logs), ...(taskSource ? [taskSource] : [])];
  }, [permission, habits, logs, taskSource]);
}
