import { type AssessmentDraft, restoreDraft } from '../../domain/assessmentDraft';
import { type AssessmentStage, getAssessmentStage } from '../../domain/assessmentStage';
import { useLatestRow, useRow, useRows } from '../../hooks/useRows';
import { useDraft, useSetting } from '../../hooks/useStoredValue';
import { DISCARDED_ID_KEY, DRAFT_KEY } from './storedKeys';
import { useIsRequestingReport } from './useReportRequest';

export interface AssessmentState {
  stage: AssessmentStage;
  /** The stored draft, or one restored from synced answers. Null in the idle stage. */
  draft: AssessmentDraft | null;
  /** True for a submitted draft whose response this device never received. */
  isUnconfirmed: boolean;
  flaggedQuestionIds: string[];
  /** The report of the current assessment, once it exists. */
  reportId: string | null;
}

const EMPTY_STATE: AssessmentState = {
  stage: 'idle',
  draft: null,
  isUnconfirmed: false,
  flaggedQuestionIds: [],
  reportId: null,
};

/** The stored draft's assessment, else the latest one that the member has not discarded. */
function useCurrentAssessmentId(): string | null | undefined {
  const storedDraft = useDraft(DRAFT_KEY);
  const latestAssessment = useLatestRow('assessment');
  const discardedId = useSetting(DISCARDED_ID_KEY);

  if (storedDraft) return storedDraft.assessmentId;
  if ([storedDraft, latestAssessment, discardedId].includes(undefined)) return undefined;
  return latestAssessment && latestAssessment.id !== discardedId ? latestAssessment.id : null;
}

/** Where the member is between the first question and the report; undefined while it loads. */
export function useAssessmentState(): AssessmentState | undefined {
  const storedDraft = useDraft(DRAFT_KEY);
  const assessmentId = useCurrentAssessmentId();
  const filter = assessmentId ? { group: assessmentId } : null;
  const assessment = useRow('assessment', assessmentId ?? undefined);
  const answers = useRows('answer', filter);
  const reports = useRows('report', filter);
  const isRequesting = useIsRequestingReport();

  if (assessmentId === null) return EMPTY_STATE;
  if (!assessmentId || assessment === undefined || !answers || !reports) return undefined;

  const draft = storedDraft ?? restoreDraft(assessmentId, answers);
  const submission = assessment && { status: assessment.status, answers };
  const stage = isRequesting ? 'writing' : getAssessmentStage(draft, submission);
  return {
    stage,
    draft: stage === 'idle' ? null : draft,
    isUnconfirmed: draft.isSubmitted && assessment === null,
    flaggedQuestionIds: assessment?.flaggedQuestionIds ?? [],
    reportId: reports[0]?.id ?? null,
  };
}
