import { shouldSuggestTwoMinuteVariant } from '../taskVariants';

const MISSED = { state: 'missed', difficulty: null } as const;
const HARD = { state: 'done', difficulty: 'hard' } as const;
const EASY = { state: 'done', difficulty: 'easy' } as const;

test.each([
  { name: 'two missed days', outcomes: [EASY, MISSED, MISSED], expected: true },
  { name: 'two hard days', outcomes: [EASY, HARD, HARD], expected: true },
  { name: 'a hard day and a missed day', outcomes: [HARD, MISSED], expected: true },
  { name: 'a single missed day', outcomes: [MISSED], expected: false },
  { name: 'hard days that are not consecutive', outcomes: [HARD, EASY, HARD], expected: false },
  { name: 'a recovery from two missed days', outcomes: [MISSED, MISSED, EASY], expected: false },
])('the two-minute suggestion after $name is $expected', ({ outcomes, expected }) => {
  const days = outcomes.map((outcome, index) => ({ ...outcome, dayNumber: index + 1 }));

  expect(shouldSuggestTwoMinuteVariant(days, days.length + 1)).toBe(expected);
});
