import vectors from '../../../../test-vectors/path-day-number.json';
import { getCurrentDayNumber, getDayState } from '../pathDays';
import { formatOpeningDate, formatTaskTiming } from '../pathLabels';

function getDateInZone(instant: string, timeZone: string): string {
  return new Date(instant).toLocaleDateString('en-CA', { timeZone });
}

describe('getCurrentDayNumber', () => {
  test.each(vectors)('$name', ({ startDate, today, expectedDayNumber }) => {
    expect(getCurrentDayNumber(startDate, today)).toBe(expectedDayNumber);
  });

  test.each([
    ['the first 01:30', '2027-11-07T05:30:00Z'],
    ['the second 01:30', '2027-11-07T06:30:00Z'],
    ['23:30', '2027-11-08T04:30:00Z'],
  ])('is 7 at %s of the 25-hour day in New York', (_, instant) => {
    const today = getDateInZone(instant, 'America/New_York');

    expect(getCurrentDayNumber('2027-11-01', today)).toBe(7);
  });

  test('stays 10 after a flight from Auckland to Los Angeles', () => {
    const today = getDateInZone('2027-03-10T08:00:00+13:00', 'America/Los_Angeles');

    expect(getCurrentDayNumber('2027-03-01', today, 10)).toBe(10);
  });

  test('advances past the highest opened day', () => {
    expect(getCurrentDayNumber('2027-03-01', '2027-03-11', 10)).toBe(11);
  });

  test('ignores a highest day that came from a wrong device clock', () => {
    expect(getCurrentDayNumber('2027-03-01', '2027-03-10', 375)).toBe(10);
  });
});

describe('getDayState', () => {
  test.each([
    { dayNumber: 4, expected: 'missed' },
    { dayNumber: 5, expected: 'open' },
    { dayNumber: 6, expected: 'lockedByDate' },
  ])('day $dayNumber is $expected for a subscriber on day 5', ({ dayNumber, expected }) => {
    const access = { currentDayNumber: 5, isSubscribed: true };

    expect(getDayState({ dayNumber, completedAt: null }, access)).toBe(expected);
  });

  test.each([
    { dayNumber: 3, expected: 'missed' },
    { dayNumber: 4, expected: 'lockedBySubscription' },
    { dayNumber: 30, expected: 'lockedBySubscription' },
  ])('day $dayNumber is $expected for a free member on day 4', ({ dayNumber, expected }) => {
    const access = { currentDayNumber: 4, isSubscribed: false };

    expect(getDayState({ dayNumber, completedAt: null }, access)).toBe(expected);
  });

  test('a completed day stays done after the subscription expires', () => {
    const task = { dayNumber: 10, completedAt: '2027-03-10T08:00:00.000Z' };

    expect(getDayState(task, { currentDayNumber: 12, isSubscribed: false })).toBe('done');
  });

  test('a day completed in a time zone further east stays done', () => {
    const task = { dayNumber: 10, completedAt: '2027-03-09T19:00:00.000Z' };

    expect(getDayState(task, { currentDayNumber: 9, isSubscribed: true })).toBe('done');
  });
});

test.each([
  { date: '2027-03-09', expected: 'tomorrow' },
  { date: '2027-03-11', expected: 'Thursday' },
  { date: '2027-03-15', expected: '15 March' },
])('formatOpeningDate names $date as $expected on Monday 8 March', ({ date, expected }) => {
  expect(formatOpeningDate(date, '2027-03-08')).toBe(expected);
});

test('formatTaskTiming omits an unknown duration', () => {
  expect(formatTaskTiming(null, 'after dinner')).toBe('After dinner');
});
