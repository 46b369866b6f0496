import type { Row } from '../../api/types';
import { getNextStepOrder, validateStep } from '../../domain/goals';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useSheetForm } from '../../hooks/useSheetForm';

export interface StepFormOptions {
  goalId: string;
  /** The goal's current steps. */
  steps: Row<'goalStep'>[];
  /** Null for a new step. */
  step: Row<'goalStep'> | null;
  onClose: () => void;
}

export function useStepForm({ goalId, steps, step, onClose }: StepFormOptions) {
  const saveChange = useSaveChange();
  // "Make steps" or another device can remove the step during the edit; its text becomes a new step.
  const storedStep = steps.find(({ id }) => id === step?.id);

  return useSheetForm({
    initialValues: { text: step?.text ?? '' },
    validateValues: validateStep,
    saveValues: async ({ values, changedValues, newId }) => {
      const isSaved = await saveChange({
        entity: 'goalStep',
        id: storedStep?.id ?? newId,
        fields: storedStep
          ? changedValues
          : { ...values, goalId, order: getNextStepOrder(steps), done: false },
      });
      if (isSaved) onClose();
      return isSaved;
    },
  });
}
