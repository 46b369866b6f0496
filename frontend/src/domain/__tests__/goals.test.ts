import {
  findNextStep,
  formatStepProgress,
  getNextStepOrder,
  sortGoals,
  validateGoal,
  validateStep,
} from '../goals';

const UNDATED_GOAL = { id: 'undated', targetDate: null };
const MARCH_GOAL = { id: 'march', targetDate: '2027-03-01' };
const JUNE_GOAL = { id: 'june', targetDate: '2027-06-01' };

test('sorts goals by target date, with undated goals last', () => {
  expect(sortGoals([UNDATED_GOAL, JUNE_GOAL, MARCH_GOAL])).toEqual([
    MARCH_GOAL,
    JUNE_GOAL,
    UNDATED_GOAL,
  ]);
});

test('the next step is the first unticked step of the nearest goal', () => {
  const steps = [
    { goalId: 'june', order: 0, done: false },
    { goalId: 'march', order: 0, done: true },
    { goalId: 'march', order: 1, done: false },
  ];

  expect(findNextStep([JUNE_GOAL, MARCH_GOAL], steps)).toBe(steps[2]);
});

test('a step of a deleted goal is never the next step', () => {
  expect(findNextStep([JUNE_GOAL], [{ goalId: 'march', order: 0, done: false }])).toBeUndefined();
});

test.each([
  [[], 0],
  [[{ order: 0 }, { order: 4 }], 5],
])('a step added after %j has order %i', (steps, expected) => {
  expect(getNextStepOrder(steps)).toBe(expected);
});

test.each([
  [[], 'No steps yet'],
  [[{ done: false }], '0 of 1 step done'],
  [[{ done: true }, { done: false }], '1 of 2 steps done'],
  [[{ done: true }], 'All steps done'],
])('formats the progress of %j as %s', (steps, expected) => {
  expect(formatStepProgress(steps)).toBe(expected);
});

test('refuses a title of 81 characters', () => {
  expect(validateGoal({ title: 'a'.repeat(81), targetDate: null }).title).toBe(
    'Shorten this to 80 characters or fewer.',
  );
});

test('refuses a step of 201 characters', () => {
  expect(validateStep({ text: 'a'.repeat(201) }).text).toBe(
    'Shorten this to 200 characters or fewer.',
  );
});
