import { type Answer, type AssessmentDraft, hasUnsentText } from './assessmentDraft';

export type AssessmentStage = 'idle' | 'draft' | 'writing' | 'failed' | 'flagged';

type AssessmentStatus = 'submitted' | 'reported' | 'failed' | 'flagged';

/** What the server holds for a draft's assessment id. */
export interface Submission {
  status: AssessmentStatus;
  answers: Answer[];
}

const STAGES_BY_STATUS: Record<AssessmentStatus, AssessmentStage> = {
  submitted: 'writing',
  reported: 'idle',
  failed: 'failed',
  flagged: 'flagged',
};

/** The server's status applies only while it describes the text that the draft holds. */
export function getAssessmentStage(
  draft: AssessmentDraft,
  submission: Submission | null,
): AssessmentStage {
  if (submission?.status === 'submitted') return 'writing';
  if (submission && !hasUnsentText(draft, submission.answers)) {
    return STAGES_BY_STATUS[submission.status];
  }
  return draft.isSubmitted ? 'failed' : 'draft';
}

/**
 * The server ignores new text for an assessment that is running or reported. A draft can hold such
 * text when a response was lost and the member then edited an answer.
 */
export function requiresNewAssessmentId(
  draft: AssessmentDraft,
  submission: Submission | null,
): boolean {
  const isClosed = submission?.status === 'submitted' || submission?.status === 'reported';
  return isClosed && hasUnsentText(draft, submission.answers);
}
