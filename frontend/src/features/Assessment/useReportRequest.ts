import { useIsMutating, useMutation, useMutationState } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { type AssessmentDraft, listAnswers } from '../../domain/assessmentDraft';
import { requiresNewAssessmentId } from '../../domain/assessmentStage';
import { useAccount } from '../../hooks/useAccount';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { type ActionOutcome, useConsentPrompt, useServerAction } from '../../hooks/useServerAction';
import { useUser } from '../../hooks/useUser';
import type { Account } from '../../store/account';
import { readRow, readRows } from '../../sync/readRows';
import { DRAFT_KEY } from './storedKeys';

// The request outlives the screen that starts it, so other screens observe it through this key.
const MUTATION_KEY = ['requestReport'];
const CONSENT_MESSAGE = 'Wren needs your permission to write a report.';

interface ReportRequest {
  /** Resolves to true once the request has started; false when consent or the save is missing. */
  requestReport: (draft: AssessmentDraft) => Promise<boolean>;
  /** Explains why nothing was sent, after the member declined the AI notice. */
  consentMessage: string | null;
}

export function useIsRequestingReport(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

/** Why the last request failed, whichever screen sent it; null unless it failed. */
export function useReportRequestError(): string | null {
  const outcome = useMutationState({
    filters: { mutationKey: MUTATION_KEY },
    select: ({ state }) => state.data as ActionOutcome | undefined,
  }).at(-1);
  return outcome?.status === 'failed' ? getErrorMessage(outcome.error) : null;
}

async function selectAssessmentId(account: Account, draft: AssessmentDraft): Promise<string> {
  const { orm } = account.database;
  const assessment = await readRow(orm, 'assessment', draft.assessmentId);
  const answers = await readRows(orm, 'answer', { group: draft.assessmentId });
  const submission = assessment && { status: assessment.status, answers };
  return requiresNewAssessmentId(draft, submission) ? account.createId() : draft.assessmentId;
}

export function useReportRequest(): ReportRequest {
  const account = useAccount();
  const user = useUser();
  const guardWrite = useGuardedWrite();
  const promptForConsent = useConsentPrompt();
  const [wasConsentDeclined, setWasConsentDeclined] = useState(false);
  const { runAction } = useServerAction({ usesAi: true });
  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (draft: AssessmentDraft) =>
      runAction((api) =>
        api.requestReport({ assessmentId: draft.assessmentId, answers: listAnswers(draft) }),
      ),
    gcTime: Infinity,
  });

  async function saveAndSend(draft: AssessmentDraft): Promise<void> {
    const assessmentId = await selectAssessmentId(account, draft);
    const submittedDraft = { ...draft, assessmentId, isSubmitted: true };
    await account.saveDraft(DRAFT_KEY.name, submittedDraft);
    mutate(submittedDraft);
  }

  async function requestReport(draft: AssessmentDraft): Promise<boolean> {
    // Asked here, ahead of runAction, so that declining leaves the draft unsubmitted.
    const hasConsent = user?.aiConsent === true || (await promptForConsent());
    setWasConsentDeclined(!hasConsent);
    return hasConsent && guardWrite(saveAndSend(draft));
  }

  return { requestReport, consentMessage: wasConsentDeclined ? CONSENT_MESSAGE : null };
}
