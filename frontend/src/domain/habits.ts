import { addDays, type CalendarDate, getWeekday, listDates } from './calendarDate';
import { validateRequiredText } from './requiredText';
import { MAX_LENGTHS } from './text';

export const RECENT_DAY_COUNT = 7;
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

/** In display order. A weekday value of 0 is Sunday. */
export const WEEKDAYS = [
  { value: 1, name: 'Monday' },
  { value: 2, name: 'Tuesday' },
  { value: 3, name: 'Wednesday' },
  { value: 4, name: 'Thursday' },
  { value: 5, name: 'Friday' },
  { value: 6, name: 'Saturday' },
  { value: 0, name: 'Sunday' },
] as const;

const WEEKDAY_SET_NAMES: Record<string, string | undefined> = {
  '1234560': 'Every day',
  '12345': 'Weekdays',
  '60': 'Weekends',
};

export interface HabitValues {
  name: string;
  weekdays: number[];
  /** Local time as `HH:mm`. */
  reminderTime: string | null;
}

export const NEW_HABIT_VALUES: HabitValues = {
  name: '',
  weekdays: EVERY_WEEKDAY,
  reminderTime: null,
};

export function validateHabit({ name, weekdays }: HabitValues) {
  return {
    name: validateRequiredText(name, MAX_LENGTHS.habitName, 'Give your habit a name.'),
    weekdays: weekdays.length === 0 ? 'Choose at least one day.' : null,
  };
}

export function isHabitDue(habit: Pick<HabitValues, 'weekdays'>, date: CalendarDate): boolean {
  return habit.weekdays.includes(getWeekday(date));
}

/** Returns the dates that can be ticked, oldest first; the last is today. */
export function listRecentDates(today: CalendarDate): CalendarDate[] {
  return listDates(addDays(today, 1 - RECENT_DAY_COUNT), RECENT_DAY_COUNT);
}

/** Every device derives the same id, so a habit has one log per date. */
export function getHabitLogId(habitId: string, date: CalendarDate): string {
  return `${habitId}:${date}`;
}

/** Adds or removes weekday. The result is in ascending order. */
export function toggleWeekday(weekdays: readonly number[], weekday: number): number[] {
  return weekdays.includes(weekday)
    ? weekdays.filter((value) => value !== weekday)
    : [...weekdays, weekday].sort((first, second) => first - second);
}

/** "Every day", "Weekdays", "Weekends", "Sundays" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: readonly number[]): string {
  const days = WEEKDAYS.filter(({ value }) => weekdays.includes(value));
  const setName = WEEKDAY_SET_NAMES[days.map(({ value }) => value).join('')];
  const dayNames = days.map(({ name }) => (days.length === 1 ? `${name}s` : name.slice(0, 3)));
  return setName ?? dayNames.join(', ');
}
