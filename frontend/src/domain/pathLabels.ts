import { type CalendarDate, countDaysBetween } from './calendarDate';
import { formatDate, formatDayAndMonth } from './dateFormat';
import { PATH_DAY_COUNT } from './pathDays';

const DAYS_PER_WEEK = 7;

/** "tomorrow", a weekday within the coming week, or "28 January". */
export function formatOpeningDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 1) return 'tomorrow';
  return dayCount < DAYS_PER_WEEK ? formatDate(date, 'EEEE') : formatDayAndMonth(date, today);
}

export function formatDayLabel(dayNumber: number): string {
  return `Day ${dayNumber} of ${PATH_DAY_COUNT}`;
}

export function formatTaskCount(taskCount: number): string {
  return taskCount === 1 ? '1 task' : `${taskCount} tasks`;
}

/** "10 minutes · after dinner", without the parts that are null. */
export function formatTaskTiming(minutes: number | null, cue: string | null): string {
  const duration = minutes === null ? null : `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  return [duration, cue].filter(Boolean).join(' · ');
}
