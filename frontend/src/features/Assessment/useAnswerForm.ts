import { useState } from 'react';

import {
  type AssessmentDraft,
  countValidAnswers,
  createDraft,
  isDraftBlank,
  setAnswerText,
  validateAnswer,
} from '../../domain/assessmentDraft';
import { getQuestion, LAST_QUESTION_INDEX, QUESTIONS } from '../../domain/questions';
import { useAccount } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAutosave } from '../../hooks/useAutosave';
import { useAutosaveLeaveGuard } from '../../hooks/useLeaveGuard';
import { DRAFT_KEY } from './storedKeys';
import { useReportRequest } from './useReportRequest';

export type AnswerForm = ReturnType<typeof useAnswerForm>;

/** The state of the Question screen. It starts from initialDraft, or from an empty one. */
export function useAnswerForm(initialDraft: AssessmentDraft | null) {
  const account = useAccount();
  const navigation = useAppNavigation();
  const autosave = useAutosave();
  const leaveGuard = useAutosaveLeaveGuard(autosave);
  const { requestReport, consentMessage } = useReportRequest();
  const [draft, setDraft] = useState(() => initialDraft ?? createDraft(account.createId()));
  const [rejectionCount, setRejectionCount] = useState(0);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const { questionIndex } = draft;
  const question = getQuestion(questionIndex);
  const text = draft.answerTexts[question.id] ?? '';
  const validationError = validateAnswer(text);
  const isLastQuestion = questionIndex === LAST_QUESTION_INDEX;

  function updateDraft(nextDraft: AssessmentDraft): void {
    setDraft(nextDraft);
    autosave.schedule(() =>
      account.saveDraft(DRAFT_KEY.name, isDraftBlank(nextDraft) ? null : nextDraft),
    );
  }

  function openQuestion(index: number): void {
    setRejectionCount(0);
    updateDraft({ ...draft, questionIndex: index });
    void autosave.flush();
  }

  async function submitAssessment(): Promise<void> {
    setIsSubmitting(true);
    const hasStarted = (await autosave.flush()) && (await requestReport(draft));
    if (hasStarted) navigation.replace('Generating');
    else setIsSubmitting(false);
  }

  return {
    question,
    questionIndex,
    text,
    isLastQuestion,
    isSubmitting,
    consentMessage,
    /** How often this answer was refused; it changes on each refusal. */
    rejectionCount,
    errorMessage: rejectionCount > 0 ? validationError : null,
    canSkipToEnd: !isLastQuestion && countValidAnswers(draft) === QUESTIONS.length,
    saveStatus: autosave.status,
    leaveGuard,
    openQuestion,
    saveNow: () => void autosave.flush(),
    updateText: (nextText: string) => {
      updateDraft(setAnswerText(draft, question.id, nextText));
    },
    submitAnswer: () => {
      if (validationError) setRejectionCount(rejectionCount + 1);
      else if (isLastQuestion) void submitAssessment();
      else openQuestion(questionIndex + 1);
    },
  };
}
