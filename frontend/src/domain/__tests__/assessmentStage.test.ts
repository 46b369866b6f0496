import { buildDraft, VALID_ANSWERS } from '../../testing/assessmentBuilders';
import { setAnswerText } from '../assessmentDraft';
import { getAssessmentStage, requiresNewAssessmentId } from '../assessmentStage';

const SUBMITTED_DRAFT = buildDraft({ isSubmitted: true });
const EDITED_DRAFT = setAnswerText(SUBMITTED_DRAFT, 'purpose_1', 'Text written after submitting.');

describe('getAssessmentStage', () => {
  test('an unsubmitted draft is in the draft stage', () => {
    expect(getAssessmentStage(buildDraft(), null)).toBe('draft');
  });

  test('a submission that never reached the server has failed', () => {
    expect(getAssessmentStage(SUBMITTED_DRAFT, null)).toBe('failed');
  });

  test.each([
    ['submitted', 'writing'],
    ['reported', 'idle'],
    ['failed', 'failed'],
    ['flagged', 'flagged'],
  ] as const)('status %s of the same text gives %s', (status, expectedStage) => {
    expect(getAssessmentStage(SUBMITTED_DRAFT, { status, answers: VALID_ANSWERS })).toBe(
      expectedStage,
    );
  });

  test.each(['reported', 'failed', 'flagged'] as const)(
    'an edit after status %s returns to the draft stage',
    (status) => {
      expect(getAssessmentStage(EDITED_DRAFT, { status, answers: VALID_ANSWERS })).toBe('draft');
    },
  );

  test('a lost resubmission of a flagged assessment has failed', () => {
    const draft = { ...EDITED_DRAFT, isSubmitted: true };

    expect(getAssessmentStage(draft, { status: 'flagged', answers: VALID_ANSWERS })).toBe('failed');
  });
});

describe('requiresNewAssessmentId', () => {
  test.each([
    ['submitted', true],
    ['reported', true],
    ['failed', false],
    ['flagged', false],
  ] as const)('edited text with status %s gives %s', (status, expected) => {
    expect(requiresNewAssessmentId(EDITED_DRAFT, { status, answers: VALID_ANSWERS })).toBe(
      expected,
    );
  });

  test('unchanged text keeps the id of a reported assessment', () => {
    expect(
      requiresNewAssessmentId(SUBMITTED_DRAFT, { status: 'reported', answers: VALID_ANSWERS }),
    ).toBe(false);
  });
});
