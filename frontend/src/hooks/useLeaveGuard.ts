import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from './useAppNavigation';

export interface LeaveGuard {
  /** True while the member is being asked whether to leave. */
  isOpen: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** While hasUnsavedText, holds Back and the back swipe until the member confirms in a dialog. */
export function useLeaveGuard(hasUnsavedText: boolean): LeaveGuard {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    setBlockedAction(data.action);
  });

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
