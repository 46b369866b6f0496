import { addDays, type CalendarDate, countDaysBetween } from './calendarDate';

export const PATH_DAY_COUNT = 30;
export const FREE_DAY_COUNT = 3;

// Time zones span 26 hours, so travel moves the local date back by at most two days.
const MAX_DATE_SHIFT_DAYS = 2;

export type DayState = 'done' | 'open' | 'missed' | 'lockedByDate' | 'lockedBySubscription';

interface DayAccess {
  currentDayNumber: number;
  isSubscribed: boolean;
}

export function getDayDate(startDate: CalendarDate, dayNumber: number): CalendarDate {
  return addDays(startDate, dayNumber - 1);
}

/**
 * Returns the path's day on this device, which exceeds PATH_DAY_COUNT once the path is over.
 * highestDayNumber, the highest day opened so far, keeps westward travel from relocking a day. It
 * is ignored when it is further ahead than travel explains, as after a wrong device clock.
 */
export function getCurrentDayNumber(
  startDate: CalendarDate,
  today: CalendarDate,
  highestDayNumber = 1,
): number {
  const dayNumber = Math.max(countDaysBetween(startDate, today) + 1, 1);
  const isReachableByTravel = highestDayNumber - dayNumber <= MAX_DATE_SHIFT_DAYS;
  return isReachableByTravel ? Math.max(dayNumber, highestDayNumber) : dayNumber;
}

export function getDayState(
  task: { dayNumber: number; completedAt: string | null },
  { currentDayNumber, isSubscribed }: DayAccess,
): DayState {
  if (task.completedAt !== null) return 'done';
  if (task.dayNumber > FREE_DAY_COUNT && !isSubscribed) return 'lockedBySubscription';
  if (task.dayNumber > currentDayNumber) return 'lockedByDate';
  return task.dayNumber === currentDayNumber ? 'open' : 'missed';
}

export function isDayLocked(state: DayState): boolean {
  return state === 'lockedByDate' || state === 'lockedBySubscription';
}

export function countDays(days: { state: DayState }[], state: DayState): number {
  return days.filter((day) => day.state === state).length;
}

/** Returns the first day in state that follows the last done day. days must be in day order. */
export function findNextDay<Day extends { state: DayState }>(
  days: Day[],
  state: DayState,
): Day | undefined {
  const lastDoneIndex = days.findLastIndex((day) => day.state === 'done');
  return days.slice(lastDoneIndex + 1).find((day) => day.state === state);
}
