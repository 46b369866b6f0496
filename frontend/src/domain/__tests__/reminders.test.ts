import { getWeekday } from '../calendarDate';
import { planReminders, type ReminderSource } from '../reminders';

const WEDNESDAY_MORNING = new Date('2027-03-10T09:00:00');

function buildSource(overrides: Partial<ReminderSource> = {}): ReminderSource {
  return {
    id: 'walk',
    title: 'Walk',
    body: 'Time for your habit.',
    time: '20:00',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    completedDates: [],
    ...overrides,
  };
}

function planDates(overrides: Partial<ReminderSource>): string[] {
  return planReminders(WEDNESDAY_MORNING, [buildSource(overrides)]).get('walk')?.dates ?? [];
}

function planTenDailyHabits(): string[][] {
  const sources = Array.from({ length: 10 }, (_, index) => buildSource({ id: `habit-${index}` }));
  return [...planReminders(WEDNESDAY_MORNING, sources).values()].map(({ dates }) => dates);
}

test('returns the text and clock time of the source', () => {
  const source = buildSource({ time: '09:30', lastDate: '2027-03-10' });

  expect(planReminders(WEDNESDAY_MORNING, [source]).get('walk')).toEqual({
    title: 'Walk',
    body: 'Time for your habit.',
    clockTime: '09:30',
    dates: ['2027-03-10'],
  });
});

test('plans a Sunday-only habit on Sundays only', () => {
  const dates = planDates({ weekdays: [0], time: '08:00' });

  expect(new Set(dates.map(getWeekday))).toEqual(new Set([0]));
});

test('plans 60 occurrences of a weekly habit whose time has passed today', () => {
  expect(planDates({ weekdays: [3], time: '08:00' })).toHaveLength(60);
});

test('starts today when the time is still ahead', () => {
  expect(planDates({ time: '09:01' })[0]).toBe('2027-03-10');
});

test('starts tomorrow when the time equals now', () => {
  expect(planDates({ time: '09:00' })[0]).toBe('2027-03-11');
});

test('starts tomorrow when the habit was completed before its time today', () => {
  expect(planDates({ time: '20:00', completedDates: ['2027-03-10'] })[0]).toBe('2027-03-11');
});

test('includes tomorrow for each of ten daily habits', () => {
  expect(planTenDailyHabits().filter((dates) => dates.includes('2027-03-11'))).toHaveLength(10);
});

test('limits ten daily habits to 60 occurrences in total', () => {
  expect(planTenDailyHabits().flat()).toHaveLength(60);
});

test('plans from firstDate through lastDate', () => {
  const dates = planDates({ firstDate: '2027-03-12', lastDate: '2027-03-13' });

  expect(dates).toEqual(['2027-03-12', '2027-03-13']);
});

test('starts today when firstDate is in the past', () => {
  expect(planDates({ firstDate: '2026-01-01' })[0]).toBe('2027-03-10');
});

test('has no entry for a source whose lastDate has passed', () => {
  expect(planReminders(WEDNESDAY_MORNING, [buildSource({ lastDate: '2027-03-09' })]).size).toBe(0);
});
