import { buildDraft, VALID_ANSWERS } from '../../testing/assessmentBuilders';
import {
  countValidAnswers,
  createDraft,
  hasUnsentText,
  isDraftBlank,
  listAnswers,
  setAnswerText,
  validateAnswer,
} from '../assessmentDraft';

const OVER_LIMIT_MESSAGE = 'This is over the limit. Shorten it to go on.';

test.each([
  ['19 characters', 'a'.repeat(19), 'Say a little more.'],
  ['19 characters inside whitespace', ` \n${'a'.repeat(19)}  `, 'Say a little more.'],
  ['20 characters', 'a'.repeat(20), null],
  ['1,499 letters and an emoji', `${'a'.repeat(1499)}🌱`, null],
  ['1,501 characters', 'a'.repeat(1501), OVER_LIMIT_MESSAGE],
])('validateAnswer with %s', (_description, text, expectedMessage) => {
  expect(validateAnswer(text)).toBe(expectedMessage);
});

test('listAnswers trims and sanitizes the text', () => {
  const draft = setAnswerText(createDraft('id'), 'self_direction_1', ' Moved\0 house \n');

  expect(listAnswers(draft)[0]).toEqual({ questionId: 'self_direction_1', text: 'Moved house' });
});

test('an edit makes a submitted draft unsubmitted', () => {
  const draft = setAnswerText(buildDraft({ isSubmitted: true }), 'purpose_1', 'New text');

  expect(draft.isSubmitted).toBe(false);
});

test('countValidAnswers excludes a short answer', () => {
  expect(countValidAnswers(setAnswerText(buildDraft(), 'purpose_1', 'Short'))).toBe(17);
});

test('a draft with only whitespace is blank', () => {
  expect(isDraftBlank(setAnswerText(createDraft('id'), 'purpose_1', ' \n'))).toBe(true);
});

test('whitespace that the server trimmed is not unsent text', () => {
  const draft = setAnswerText(
    buildDraft(),
    'self_direction_1',
    'This is my answer to question 1. ',
  );

  expect(hasUnsentText(draft, VALID_ANSWERS)).toBe(false);
});
