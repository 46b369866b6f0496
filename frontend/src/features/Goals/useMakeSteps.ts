import { useRef, useState } from 'react';

import type { Row } from '../../api/types';
import { useServices } from '../../hooks/useRuntime';
import { useServerAction } from '../../hooks/useServerAction';
import { useJobPolling } from '../../hooks/useSyncState';

const JOB_FAILURE_MESSAGE = "Couldn't make steps this time. Your goal is saved.";

export interface StepGeneration {
  makeSteps: () => void;
  isWaiting: boolean;
  errorMessage: string | null;
  /** True for a flagged goal, until dismissSupport is called; each new request resets it. */
  showsSupport: boolean;
  dismissSupport: () => void;
}

/** No subscription check runs on the device: the server answers a crisis text before its own. */
export function useMakeSteps(goal: Row<'goal'>): StepGeneration {
  const { createId } = useServices();
  const action = useServerAction({
    usesAi: true,
    defersConsent: true,
    syncsFirst: true,
    paywallReason: 'goals',
  });
  // Kept until the server has answered, so that a retry after a lost response starts no second job.
  const requestId = useRef<string>(null);
  const [isSupportDismissed, setIsSupportDismissed] = useState(false);
  useJobPolling(goal.stepsStatus === 'pending');

  async function requestSteps(): Promise<void> {
    const id = (requestId.current ??= createId());
    const outcome = await action.runAction((api) => api.requestGoalSteps({ id, goalId: goal.id }));
    if (outcome.status !== 'sent') return;
    requestId.current = null;
    setIsSupportDismissed(false);
  }

  const isWaiting = action.isPending || goal.stepsStatus === 'pending';
  const jobErrorMessage = goal.stepsStatus === 'failed' ? JOB_FAILURE_MESSAGE : null;
  return {
    isWaiting,
    errorMessage: isWaiting ? null : (action.errorMessage ?? jobErrorMessage),
    showsSupport: goal.stepsStatus === 'flagged' && !isSupportDismissed,
    dismissSupport: () => {
      setIsSupportDismissed(true);
    },
    makeSteps: () => void requestSteps(),
  };
}
