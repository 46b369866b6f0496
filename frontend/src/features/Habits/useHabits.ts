import type { Row } from '../../api/types';
import { addDays, type CalendarDate } from '../../domain/calendarDate';
import { getHabitLogId, listRecentDates, RECENT_DAY_COUNT } from '../../domain/habits';
import { useToday } from '../../hooks/useDeviceState';
import { useRows } from '../../hooks/useRows';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useTick } from '../../hooks/useTick';

/** All callers share one query; each renders again only when its selected value changes. */
function useRecentLogs<Value>(select: (logs: Row<'habitLog'>[]) => Value): Value | undefined {
  const today = useToday();
  return useRows('habitLog', { from: addDays(today, 1 - RECENT_DAY_COUNT), to: today }, select);
}

function isDone(logs: Row<'habitLog'>[], habitId: string, date: CalendarDate): boolean {
  return logs.some((log) => log.done && log.habitId === habitId && log.date === date);
}

/** The active habits; undefined until their recent logs have loaded too. */
export function useHabits(): Row<'habit'>[] | undefined {
  const habits = useRows('habit', { group: 'active' });
  const areLogsLoaded = useRecentLogs(() => true);
  return areLogsLoaded ? habits : undefined;
}

/** Whether the habit is done on each recent date, oldest first. */
export function useRecentDays(habitId: string): boolean[] {
  const dates = listRecentDates(useToday());
  return useRecentLogs((logs) => dates.map((date) => isDone(logs, habitId, date))) ?? [];
}

export function useDoneCount(habits: Row<'habit'>[], date: CalendarDate): number {
  return useRecentLogs((logs) => habits.filter(({ id }) => isDone(logs, id, date)).length) ?? 0;
}

export function useHabitTick(habitId: string, date: CalendarDate) {
  const saveChange = useSaveChange();
  const storedValue = useRecentLogs((logs) => isDone(logs, habitId, date)) ?? false;
  return useTick(storedValue, (done) =>
    saveChange({
      entity: 'habitLog',
      id: getHabitLogId(habitId, date),
      fields: { habitId, date, done },
    }),
  );
}
