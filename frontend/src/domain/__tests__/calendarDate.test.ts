import { addDays, countDaysBetween, getLocalDate, getWeekday, getWeekStart } from '../calendarDate';
import { formatClockTime, formatDayAndMonth, formatRelativeDate } from '../dateFormat';

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysBetween('2027-11-01', '2027-11-08')).toBe(7);
});

test('numbers Sunday 0', () => {
  expect(getWeekday('2027-02-07')).toBe(0);
});

test('puts Sunday in the week of the previous Monday', () => {
  expect(getWeekStart('2027-02-07')).toBe('2027-02-01');
});

test('keeps the local date until midnight', () => {
  expect(getLocalDate(new Date('2027-03-10T23:59:59'))).toBe('2027-03-10');
});

test('shows the year of a date in another year', () => {
  expect(formatDayAndMonth('2026-12-31', '2027-01-11')).toBe('31 December 2026');
});

test('calls the previous date Yesterday', () => {
  expect(formatRelativeDate('2027-01-10', '2027-01-11')).toBe('Yesterday');
});

test('formats a time for a 12-hour clock', () => {
  expect(formatClockTime('18:30', false)).toBe('6:30 PM');
});
