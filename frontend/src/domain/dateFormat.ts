import { format } from 'date-fns/format';

import { addDays, type CalendarDate, getLocalInstant } from './calendarDate';

/** Formats date with a date-fns pattern, such as `d MMM`. */
export function formatDate(date: CalendarDate, pattern: string): string {
  return format(getLocalInstant(date), pattern);
}

function getYearPattern(date: CalendarDate, today: CalendarDate): string {
  return date.slice(0, 4) === today.slice(0, 4) ? '' : ' yyyy';
}

/** "4 January", with the year when it is not the year of today. */
export function formatDayAndMonth(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, `d MMMM${getYearPattern(date, today)}`);
}

/** "Monday 11 January", with the year when it is not the year of today. */
export function formatLongDate(date: CalendarDate, today: CalendarDate): string {
  return formatDate(date, `EEEE d MMMM${getYearPattern(date, today)}`);
}

/** "Today", "Yesterday", or the long date. */
export function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  if (date === today) return 'Today';
  return date === addDays(today, -1) ? 'Yesterday' : formatLongDate(date, today);
}

/** Formats time (`HH:mm`) as "18:30" or "6:30 PM". */
export function formatClockTime(time: string, uses24HourClock: boolean): string {
  return uses24HourClock ? time : format(getLocalInstant('2000-01-01', time), 'h:mm a');
}

/** Returns the `HH:mm` of instant in the device's time zone. */
export function getClockTime(instant: Date): string {
  return format(instant, 'HH:mm');
}
