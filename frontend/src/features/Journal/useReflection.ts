import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getReflection, type Reflection } from '../../domain/journal';
import { useRow } from '../../hooks/useRows';
import { useServices } from '../../hooks/useRuntime';
import { useServerAction } from '../../hooks/useServerAction';
import { useJobPolling } from '../../hooks/useSyncState';
import type { EditorStore } from './editorStore';

const JOB_FAILURE_MESSAGE = "Wren couldn't write a reflection. Your entry is saved.";

export interface ReflectionState {
  reflection: Reflection | null;
  isWaiting: boolean;
  isFlagged: boolean;
  /** True once the member has pressed Reflect on this visit. */
  wasRequested: boolean;
  errorMessage: string | null;
  requestReflection: () => void;
}

export function useReflection(entryId: string, editorStore: EditorStore): ReflectionState {
  const { createId } = useServices();
  // With deferred consent, a crisis text gets the support card before any consent question.
  const action = useServerAction({ usesAi: true, defersConsent: true, syncsFirst: true });
  // Kept until the server answers, so that a retry or a double tap starts no second job.
  const [requestId, setRequestId] = useState(createId);
  const [wasRequested, setWasRequested] = useState(false);
  const job = useRow('journalEntry', entryId, (entry) => ({
    status: entry?.reflectionStatus,
    isFlagged: entry?.safetyFlag,
    reflection: entry && getReflection(entry),
  }));
  useJobPolling(job?.status === 'pending');

  async function saveAndRequest(): Promise<void> {
    Keyboard.dismiss();
    if (!(await editorStore.getState().flush())) return;
    setWasRequested(true);
    const outcome = await action.runAction((api) =>
      api.requestReflection({ id: requestId, entryId }),
    );
    if (outcome.status === 'sent') setRequestId(createId());
  }

  const isWaiting = action.isPending || job?.status === 'pending';
  const jobErrorMessage = job?.status === 'failed' ? JOB_FAILURE_MESSAGE : null;
  return {
    reflection: job?.reflection ?? null,
    isWaiting,
    isFlagged: job?.isFlagged ?? false,
    wasRequested,
    errorMessage: isWaiting ? null : (action.errorMessage ?? jobErrorMessage),
    requestReflection: () => void saveAndRequest(),
  };
}
