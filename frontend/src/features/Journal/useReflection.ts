import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getReflection, type Reflection } from '../../domain/journal';
import { sanitizeText } from '../../domain/text';
import { useAccount } from '../../hooks/useAccount';
import { useRow } from '../../hooks/useRows';
import { useServices } from '../../hooks/useRuntime';
import { useServerAction } from '../../hooks/useServerAction';
import { useJobPolling } from '../../hooks/useSyncState';
import { readRow } from '../../sync/readRows';
import type { EditorStore } from './editorStore';

const JOB_FAILURE_MESSAGE = "Wren couldn't write a reflection. Your entry is saved.";

export interface ReflectionState {
  reflection: Reflection | null;
  isWaiting: boolean;
  isFlagged: boolean;
  /** True once the member has pressed Reflect on this visit. */
  wasRequested: boolean;
  /** True when the last press was refused, because another device has replaced the text. */
  isTextReplaced: boolean;
  errorMessage: string | null;
  requestReflection: () => void;
}

export function useReflection(entryId: string, editorStore: EditorStore): ReflectionState {
  const { orm } = useAccount().database;
  const { createId } = useServices();
  // With deferred consent, a crisis text gets the support card before any consent question.
  const action = useServerAction({ usesAi: true, defersConsent: true, syncsFirst: true });
  // Kept until the server answers, so that a retry or a double tap starts no second job.
  const [requestId, setRequestId] = useState(createId);
  const [wasRequested, setWasRequested] = useState(false);
  const [isTextReplaced, setIsTextReplaced] = useState(false);
  const job = useRow('journalEntry', entryId, (entry) => ({
    status: entry?.reflectionStatus,
    isFlagged: entry?.safetyFlag,
    reflection: entry && getReflection(entry),
  }));
  useJobPolling(job?.status === 'pending');

  async function saveAndRequest(): Promise<void> {
    Keyboard.dismiss();
    const { text, flush } = editorStore.getState();
    if (!(await flush())) return;
    // The model reads the stored text, which must be the text on screen.
    const entry = await readRow(orm, 'journalEntry', entryId);
    const isReplaced = entry !== null && sanitizeText(entry.text) !== sanitizeText(text);
    setIsTextReplaced(isReplaced);
    if (isReplaced) return;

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
    isTextReplaced,
    errorMessage: isWaiting ? null : (action.errorMessage ?? jobErrorMessage),
    requestReflection: () => void saveAndRequest(),
  };
}
