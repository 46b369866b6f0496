import { addDays, type CalendarDate, getWeekStart } from './calendarDate';
import { formatDate, formatDayAndMonth } from './dateFormat';

export const NO_LETTER_MESSAGE = 'Do a task this week to get a letter.';

/** Returns the Monday of the last complete week, which the newest letter can cover. */
export function getPreviousWeekStart(today: CalendarDate): CalendarDate {
  return addDays(getWeekStart(today), -7);
}

/** "25–31 January" or "29 March – 4 April", with the year when it is not the year of today. */
export function formatWeekRange(weekStart: CalendarDate, today: CalendarDate): string {
  const weekEnd = addDays(weekStart, 6);
  const endLabel = formatDayAndMonth(weekEnd, today);
  return weekStart.slice(0, 7) === weekEnd.slice(0, 7)
    ? `${formatDate(weekStart, 'd')}–${endLabel}`
    : `${formatDate(weekStart, 'd MMMM')} – ${endLabel}`;
}

export function splitParagraphs(body: string): string[] {
  return body
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim())
    .filter(Boolean);
}
