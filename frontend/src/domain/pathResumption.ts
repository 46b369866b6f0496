import { addDays, type CalendarDate, countDaysBetween } from './calendarDate';
import { getDayDate, PATH_DAY_COUNT } from './pathDays';

const MIN_INACTIVE_DAY_COUNT = 3;

export interface ResumptionInput {
  startDate: CalendarDate;
  today: CalendarDate;
  currentDayNumber: number;
  isSubscribed: boolean;
  /** The latest day that was locked by subscription while it was current; 0 for none. */
  lastLockedDayNumber: number;
  /** In day order. */
  days: { dayNumber: number; completedOn: CalendarDate | null }[];
}

export interface ResumptionOffer {
  /** The day that becomes today. */
  dayNumber: number;
  startDate: CalendarDate;
}

/** Counts the whole days before today since the last completion, or since the last resumption. */
function countInactiveDays(input: ResumptionInput, lastDoneDayNumber: number): number {
  const lastActiveDate = input.days.reduce(
    (latestDate, { completedOn }) =>
      completedOn !== null && completedOn > latestDate ? completedOn : latestDate,
    getDayDate(input.startDate, lastDoneDayNumber),
  );
  return countDaysBetween(lastActiveDate, input.today) - 1;
}

/**
 * Returns the move of startDate that makes today the day after the last done day, for a subscriber
 * who was inactive for three days or who subscribed late; otherwise null.
 */
export function getResumptionOffer(input: ResumptionInput): ResumptionOffer | null {
  if (!input.isSubscribed || input.currentDayNumber > PATH_DAY_COUNT) return null;

  const lastDoneDayNumber = input.days.findLast((day) => day.completedOn !== null)?.dayNumber ?? 0;
  const startDate = addDays(input.today, -lastDoneDayNumber);
  if (startDate <= input.startDate) return null;

  const hasSubscribedLate = input.lastLockedDayNumber > lastDoneDayNumber;
  const isInactive = countInactiveDays(input, lastDoneDayNumber) >= MIN_INACTIVE_DAY_COUNT;
  return hasSubscribedLate || isInactive ? { dayNumber: lastDoneDayNumber + 1, startDate } : null;
}
