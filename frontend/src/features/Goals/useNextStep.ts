import { useEffect, useState } from 'react';

import type { Row } from '../../api/types';
import { findNextStep } from '../../domain/goals';
import { useRows } from '../../hooks/useRows';

const TICKED_STEP_DISPLAY_MS = 1500;

interface NextStep {
  goal: Row<'goal'>;
  step: Row<'goalStep'>;
  /** Keeps step on screen for a moment, so that a second tap undoes it and does not tick the next. */
  holdStep: () => void;
}

/** Null while it loads, and when no goal has an unticked step. A flagged goal is never offered. */
export function useNextStep(): NextStep | null {
  const goals = useRows('goal')?.filter((goal) => goal.stepsStatus !== 'flagged') ?? [];
  const steps = useRows('goalStep') ?? [];
  const [hold, setHold] = useState<{ stepId: string } | null>(null);

  useEffect(() => {
    if (!hold) return;
    const timer = setTimeout(() => {
      setHold(null);
    }, TICKED_STEP_DISPLAY_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [hold]);

  const step = steps.find(({ id }) => id === hold?.stepId) ?? findNextStep(goals, steps);
  const goal = goals.find(({ id }) => id === step?.goalId);
  if (!step || !goal) return null;
  return {
    goal,
    step,
    holdStep: () => {
      setHold({ stepId: step.id });
    },
  };
}
