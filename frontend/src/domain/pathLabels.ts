import { type CalendarDate, countDaysBetween } from './calendarDate';
import { formatDate, formatDayAndMonth } from './dateFormat';
import { PATH_DAY_COUNT } from './pathDays';
import { type Root, ROOT_NAMES } from './roots';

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

/** The description of a path that has not started. */
export function describeNewPath(focusRoot: Root, isSubscribed: boolean): string {
  const description = `One small task a day, chosen for ${ROOT_NAMES[focusRoot]}.`;
  return isSubscribed ? description : `${description} Days 1–3 are free.`;
}

/** Capitalizes cue for the start of a line. */
export function formatCue(cue: string): string {
  return cue.replace(/^./u, (character) => character.toUpperCase());
}

/** "10 minutes · after dinner", without the parts that are null. */
export function formatTaskTiming(minutes: number | null, cue: string | null): string {
  if (minutes === null) return formatCue(cue ?? '');
  const duration = `${minutes} ${minutes === 1 ? 'minute' : 'minutes'}`;
  return cue ? `${duration} · ${cue}` : duration;
}
