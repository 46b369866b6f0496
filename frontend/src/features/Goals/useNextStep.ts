import type { Row } from '../../api/types';
import { findNextStep } from '../../domain/goals';
import { useJustTicked } from '../../hooks/useJustTicked';
import { useRows } from '../../hooks/useRows';

interface NextStep {
  goal: Row<'goal'>;
  step: Row<'goalStep'>;
  /** Keeps step on screen for a moment after its tick. */
  holdStep: () => void;
}

/** Null while it loads, and when no goal has an unticked step. A flagged goal is never offered. */
export function useNextStep(): NextStep | null {
  const goals = useRows('goal')?.filter((goal) => goal.stepsStatus !== 'flagged') ?? [];
  const steps = useRows('goalStep') ?? [];
  const [hold, setHold] = useJustTicked<{ stepId: string }>();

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
