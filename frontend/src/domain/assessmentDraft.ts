import { LAST_QUESTION_INDEX, QUESTIONS } from './questions';
import { countCharacters, MAX_LENGTHS, MIN_ANSWER_LENGTH, sanitizeText } from './text';

export interface AssessmentDraft {
  assessmentId: string;
  questionIndex: number;
  /** The text as typed, by question id. */
  answerTexts: Record<string, string>;
  /** True from Submit until the next edit, whether or not the request reached the server. */
  isSubmitted: boolean;
}

export interface Answer {
  questionId: string;
  text: string;
}

export function createDraft(assessmentId: string): AssessmentDraft {
  return { assessmentId, questionIndex: 0, answerTexts: {}, isSubmitted: false };
}

/** Rebuilds the draft of an assessment that was submitted from another device. */
export function restoreDraft(assessmentId: string, answers: Answer[]): AssessmentDraft {
  return {
    assessmentId,
    questionIndex: LAST_QUESTION_INDEX,
    answerTexts: Object.fromEntries(answers.map(({ questionId, text }) => [questionId, text])),
    isSubmitted: true,
  };
}

export function setAnswerText(
  draft: AssessmentDraft,
  questionId: string,
  text: string,
): AssessmentDraft {
  const answerTexts = { ...draft.answerTexts, [questionId]: text };
  return { ...draft, answerTexts, isSubmitted: false };
}

/** Returns one answer per question, in the form that the server stores. */
export function listAnswers(draft: AssessmentDraft): Answer[] {
  return QUESTIONS.map(({ id }) => ({
    questionId: id,
    text: sanitizeText(draft.answerTexts[id] ?? '').trim(),
  }));
}

/** Returns the message for an invalid answer, or null for a valid one. */
export function validateAnswer(text: string): string | null {
  const characterCount = countCharacters(text);
  if (characterCount < MIN_ANSWER_LENGTH) return 'Say a little more.';
  if (characterCount > MAX_LENGTHS.answer) return 'This is over the limit. Shorten it to go on.';
  return null;
}

export function countValidAnswers(draft: AssessmentDraft): number {
  return listAnswers(draft).filter(({ text }) => validateAnswer(text) === null).length;
}

export function isDraftBlank(draft: AssessmentDraft): boolean {
  return listAnswers(draft).every(({ text }) => text === '');
}

/** Whether draft holds any text that differs from serverAnswers. */
export function hasUnsentText(draft: AssessmentDraft, serverAnswers: Answer[]): boolean {
  const { answerTexts } = restoreDraft(draft.assessmentId, serverAnswers);
  return listAnswers(draft).some(({ questionId, text }) => text !== answerTexts[questionId]);
}
