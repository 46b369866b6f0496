import { getDailyTaskSource, listHabitSources } from '../reminderSources';

const PATH = { startDate: '2027-03-01', reminderTime: '20:00' };
const HABIT = { id: 'walk', name: 'Walk', weekdays: [1], reminderTime: '08:00' };

test('a habit without a reminder time has no source', () => {
  expect(listHabitSources([{ ...HABIT, reminderTime: null }], [])).toEqual([]);
});

test("only a habit's own ticked logs silence it", () => {
  const logs = [
    { habitId: 'walk', date: '2027-03-01', done: true },
    { habitId: 'walk', date: '2027-03-02', done: false },
    { habitId: 'read', date: '2027-03-03', done: true },
  ];

  expect(listHabitSources([HABIT], logs)).toMatchObject([{ completedDates: ['2027-03-01'] }]);
});

test('a path without a reminder time has no source', () => {
  expect(getDailyTaskSource({ ...PATH, reminderTime: null }, [], true)).toBeNull();
});

test('a missed task that is done late silences only its own day', () => {
  const task = { dayNumber: 2, completedAt: '2027-03-05T09:00:00.000Z', skippedOn: null };

  expect(getDailyTaskSource(PATH, [task], true)?.completedDates).toEqual(['2027-03-02']);
});

test('a skip does not silence the date that a resumed path moves the task to', () => {
  const task = { dayNumber: 2, completedAt: null, skippedOn: '2027-02-20' };

  expect(getDailyTaskSource(PATH, [task], true)?.completedDates).toEqual([]);
});
