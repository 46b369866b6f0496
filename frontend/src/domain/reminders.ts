import {
  type CalendarDate,
  getLocalDate,
  getLocalInstant,
  getWeekday,
  listDates,
} from './calendarDate';

/** iOS keeps at most 64 pending notifications per app. */
const MAX_REMINDER_COUNT = 60;

const DAYS_PER_WEEK = 7;

/** Something that recurs and has a reminder: a habit, or the daily task. */
export interface ReminderSource {
  id: string;
  title: string;
  body: string;
  /** Local time as `HH:mm`. */
  time: string;
  /** 0 is Sunday. */
  weekdays: readonly number[];
  completedDates: readonly CalendarDate[];
  firstDate?: CalendarDate;
  lastDate?: CalendarDate;
}

/** The one-off notifications of one source. */
export interface ReminderSchedule {
  title: string;
  body: string;
  /** Local time as `HH:mm`. */
  clockTime: string;
  dates: CalendarDate[];
}

interface Occurrence {
  source: ReminderSource;
  date: CalendarDate;
  timestamp: number;
}

function listOccurrences(now: Date, source: ReminderSource): Occurrence[] {
  const today = getLocalDate(now);
  const { firstDate = today, lastDate, weekdays } = source;
  // One extra week replaces an occurrence that has already passed or been completed.
  const weekCount = Math.ceil(MAX_REMINDER_COUNT / Math.max(weekdays.length, 1)) + 1;
  const completedDates = new Set(source.completedDates);

  return listDates(firstDate > today ? firstDate : today, weekCount * DAYS_PER_WEEK)
    .filter((date) => lastDate === undefined || date <= lastDate)
    .filter((date) => weekdays.includes(getWeekday(date)) && !completedDates.has(date))
    .map((date) => ({ source, date, timestamp: getLocalInstant(date, source.time).getTime() }))
    .filter(({ timestamp }) => timestamp > now.getTime());
}

/**
 * Returns the soonest MAX_REMINDER_COUNT occurrences after now, keyed by source id. A source with
 * no such occurrence has no entry.
 */
export function planReminders(
  now: Date,
  sources: readonly ReminderSource[],
): Map<string, ReminderSchedule> {
  const occurrences = sources
    .flatMap((source) => listOccurrences(now, source))
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);

  const schedules = new Map<string, ReminderSchedule>();
  for (const { source, date } of occurrences) {
    const { id, title, body, time } = source;
    const dates = [...(schedules.get(id)?.dates ?? []), date];
    schedules.set(id, { title, body, clockTime: time, dates });
  }
  return schedules;
}
