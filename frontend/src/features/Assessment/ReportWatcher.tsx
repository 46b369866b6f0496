import { useEffect } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useDraft } from '../../hooks/useStoredValue';
import { useJobPolling } from '../../hooks/useSyncState';
import { UNREAD_REPORT_KEY } from '../../hooks/useUnreadReport';
import type { Account } from '../../store/account';
import { DRAFT_KEY } from './storedKeys';
import { useAssessmentState } from './useAssessmentState';

async function finishDraft(account: Account, reportId: string): Promise<void> {
  await account.saveSetting(UNREAD_REPORT_KEY.name, reportId);
  await account.saveDraft(DRAFT_KEY.name, null);
}

/** On any screen, waits for the report that is being written, and then removes its draft. */
export function ReportWatcher() {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  const state = useAssessmentState();
  const hasStoredDraft = Boolean(useDraft(DRAFT_KEY));
  const newReportId = hasStoredDraft && state?.stage === 'idle' ? state.reportId : null;
  useJobPolling(state?.stage === 'writing');

  useEffect(() => {
    if (newReportId) void guardWrite(finishDraft(account, newReportId));
  }, [newReportId, account, guardWrite]);

  return null;
}
