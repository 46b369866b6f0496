import type { Row } from '../../api/types';
import { useJustTicked } from '../../hooks/useJustTicked';
import { useRows } from '../../hooks/useRows';
import { useSaveChange } from '../../hooks/useSaveChange';

const MAX_STEP_COUNT = 20;

export type SavedStep = Row<'savedStep'>;

interface SavedStepList {
  steps: SavedStep[];
  saveStatus: (step: SavedStep, status: SavedStep['status']) => Promise<boolean>;
}

export function useSavedSteps(): SavedStepList {
  const saveChange = useSaveChange();
  const openSteps =
    useRows('savedStep', { group: 'saved', isDescending: true, limit: MAX_STEP_COUNT }) ?? [];
  const [tickedStep, setTickedStep] = useJustTicked<SavedStep>();

  const isTickedStepShown = tickedStep && !openSteps.some(({ id }) => id === tickedStep.id);
  return {
    steps: [...openSteps, ...(isTickedStepShown ? [tickedStep] : [])].sort(
      (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
    ),
    saveStatus: (step, status) => {
      setTickedStep(status === 'done' ? { ...step, status } : null);
      return saveChange({ entity: 'savedStep', id: step.id, fields: { status } });
    },
  };
}
