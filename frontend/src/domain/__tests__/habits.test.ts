import {
  formatWeekdays,
  isHabitDue,
  listRecentDates,
  NEW_HABIT_VALUES,
  toggleWeekday,
  validateHabit,
} from '../habits';

test.each([
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[0, 6], 'Weekends'],
  [[0], 'Sundays'],
  [[0, 1, 3], 'Mon, Wed, Sun'],
])('formats the weekdays %j as %s', (weekdays, expected) => {
  expect(formatWeekdays(weekdays)).toBe(expected);
});

test('weekday 0 is due on a Sunday', () => {
  expect(isHabitDue({ weekdays: [0] }, '2027-03-14')).toBe(true);
});

test('the recent dates are today and the six days before it', () => {
  const dates = listRecentDates('2027-03-02');

  expect([dates.length, dates[0], dates[6]]).toEqual([7, '2027-02-24', '2027-03-02']);
});

test('an added weekday keeps the ascending order', () => {
  expect(toggleWeekday([1, 5], 0)).toEqual([0, 1, 5]);
});

test.each([
  ['only spaces', '   ', 'Give your habit a name.'],
  ['59 letters and an emoji between spaces', ` ${'a'.repeat(59)}🌱 `, null],
  ['61 letters', 'a'.repeat(61), 'Shorten this to 60 characters or fewer.'],
])('validates a name of %s', (_description, name, expected) => {
  expect(validateHabit({ ...NEW_HABIT_VALUES, name }).name).toBe(expected);
});

test('a habit needs a weekday', () => {
  expect(validateHabit({ ...NEW_HABIT_VALUES, weekdays: [] }).weekdays).toBe(
    'Choose at least one day.',
  );
});
