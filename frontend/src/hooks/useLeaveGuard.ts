import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { useAppNavigation } from './useAppNavigation';
import type { Autosave } from './useAutosave';

export interface LeaveGuard {
  /** True while the member is being asked whether to leave. */
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/**
 * While hasUnsavedText, holds Back and the back swipe until saveText, if given, resolves to true or
 * the member confirms in a dialog.
 */
export function useLeaveGuard(
  hasUnsavedText: boolean,
  saveText?: () => Promise<boolean>,
): LeaveGuard {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A second Back during the save must not also close the screen below.
  const isSaving = useRef(false);

  async function saveAndLeave(action: NavigationAction): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = saveText !== undefined && (await saveText());
    isSaving.current = false;
    if (isSaved) navigation.dispatch(action);
    else setBlockedAction(action);
  }

  usePreventRemove(hasUnsavedText, ({ data }) => void saveAndLeave(data.action));

  return {
    isOpen: blockedAction !== null,
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    onCancel: () => {
      setBlockedAction(null);
    },
  };
}

/** Holds Back until the pending text is saved, and asks only when that save fails. */
export function useAutosaveLeaveGuard({
  status,
  flush,
}: Pick<Autosave, 'status' | 'flush'>): LeaveGuard {
  return useLeaveGuard(status === 'saving' || status === 'failed', flush);
}
