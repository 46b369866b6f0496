import type { CalendarDate } from './calendarDate';
import { EVERY_WEEKDAY, type HabitValues } from './habits';
import { FREE_DAY_COUNT, getDayDate, PATH_DAY_COUNT } from './pathDays';
import type { ReminderSource } from './reminders';

const DAILY_TASK_REMINDER_ID = 'daily-task';

interface HabitLog {
  habitId: string;
  date: CalendarDate;
  done: boolean;
}

interface Path {
  startDate: CalendarDate;
  reminderTime: string | null;
}

interface Task {
  dayNumber: number;
  completedAt: string | null;
  skippedOn: CalendarDate | null;
}

/** Returns a source for each habit that has a reminder time. */
export function listHabitSources(
  habits: readonly (HabitValues & { id: string })[],
  logs: readonly HabitLog[],
): ReminderSource[] {
  return habits.flatMap(({ id, name, weekdays, reminderTime }) => {
    if (reminderTime === null) return [];
    const completedDates = logs
      .filter((log) => log.done && log.habitId === id)
      .map((log) => log.date);
    const body = 'A good moment for this, if you have one.';
    return { id, title: name, body, time: reminderTime, weekdays, completedDates };
  });
}

/**
 * Returns the source of the daily task, or null when path has no reminder time. Its text is fixed,
 * because a notification can be read on a locked phone.
 */
export function getDailyTaskSource(
  path: Path,
  tasks: readonly Task[],
  isSubscribed: boolean,
): ReminderSource | null {
  if (path.reminderTime === null) return null;
  return {
    id: DAILY_TASK_REMINDER_ID,
    title: "Today's task is ready",
    body: 'One small thing, when it suits you.',
    time: path.reminderTime,
    weekdays: EVERY_WEEKDAY,
    completedDates: tasks.flatMap((task) => {
      // A skip holds only on its own date; resuming a path moves the task to a later one.
      const date = getDayDate(path.startDate, task.dayNumber);
      return task.completedAt !== null || task.skippedOn === date ? date : [];
    }),
    firstDate: path.startDate,
    lastDate: getDayDate(path.startDate, isSubscribed ? PATH_DAY_COUNT : FREE_DAY_COUNT),
  };
}
