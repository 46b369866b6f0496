/** A date without a time or zone, as `YYYY-MM-DD`. String order is date order. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the calendar date of instant in the device's time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  const month = String(instant.getMonth() + 1).padStart(2, '0');
  const day = String(instant.getDate()).padStart(2, '0');
  return `${instant.getFullYear()}-${month}-${day}`;
}

// Date.parse reads a date-only string as UTC, where every day has the same length.
function getEpochDay(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date((getEpochDay(date) + dayCount) * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns endDate minus startDate in days; negative when endDate is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

/** Returns the Monday on or before date. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  return addDays(date, -((getWeekday(date) + 6) % 7));
}

/** Returns dayCount consecutive dates, starting at startDate. */
export function listDates(startDate: CalendarDate, dayCount: number): CalendarDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
}

/**
 * Returns the instant of date at time (`HH:mm`) in the device's time zone. The default is noon,
 * because a daylight saving change can skip midnight.
 */
export function getLocalInstant(date: CalendarDate, time = '12:00'): Date {
  return new Date(`${date}T${time}:00`);
}
