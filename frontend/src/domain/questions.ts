// The server validates submissions against this file, so it is the only copy.
import questionData from '../../../backend/understory/content/questions.json';
import type { Root } from './roots';

export interface Question {
  id: string;
  root: Root;
  prompt: string;
  hint: string;
}

export const QUESTIONS = questionData as readonly Question[];

export const LAST_QUESTION_INDEX = QUESTIONS.length - 1;

export function getQuestion(index: number): Question {
  const question = QUESTIONS[index];
  if (!question) {
    throw new RangeError(`index must be from 0 to ${LAST_QUESTION_INDEX}, received ${index}`);
  }
  return question;
}

/** Returns undefined for an id that a newer server added or an older report still holds. */
export function findQuestion(questionId: string): Question | undefined {
  return QUESTIONS.find(({ id }) => id === questionId);
}
