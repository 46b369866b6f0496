import type { Row } from '../api/types';
import { type AssessmentDraft, restoreDraft } from '../domain/assessmentDraft';
import { QUESTIONS } from '../domain/questions';
import { buildAnswer, buildAssessment, type BuiltRow } from './rowBuilders';

/** A valid answer to each question. Answer n reads "This is my answer to question n." */
export const VALID_ANSWERS = QUESTIONS.map(({ id, root }, index) => ({
  questionId: id,
  root,
  text: `This is my answer to question ${index + 1}.`,
}));

/** An unsubmitted draft of `assessment-1` that holds VALID_ANSWERS and is on the last question. */
export function buildDraft(changes: Partial<AssessmentDraft> = {}): AssessmentDraft {
  return { ...restoreDraft('assessment-1', VALID_ANSWERS), isSubmitted: false, ...changes };
}

/** An assessment and its VALID_ANSWERS. */
export function buildAssessmentWithAnswers(
  changes: Partial<Row<'assessment'>> = {},
): (BuiltRow<'assessment'> | BuiltRow<'answer'>)[] {
  const assessment = buildAssessment(changes);
  const answers = VALID_ANSWERS.map((answer) =>
    buildAnswer({
      id: `${assessment.id}:${answer.questionId}`,
      assessmentId: assessment.id,
      ...answer,
    }),
  );
  return [assessment, ...answers];
}
