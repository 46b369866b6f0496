import type { Row } from '../../api/types';
import { validateGoal } from '../../domain/goals';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useSheetForm } from '../../hooks/useSheetForm';

/** The form that edits goal, or creates one when goal is null. */
export function useGoalForm(goal: Row<'goal'> | null, onSaved: (goalId: string) => void) {
  const saveChange = useSaveChange();

  return useSheetForm({
    initialValues: { title: goal?.title ?? '', targetDate: goal?.targetDate ?? null },
    validateValues: validateGoal,
    saveValues: async ({ values, changedValues, newId }) => {
      const id = goal?.id ?? newId;
      const isSaved = await saveChange({
        entity: 'goal',
        id,
        fields: goal ? changedValues : values,
      });
      if (isSaved) onSaved(id);
      return isSaved;
    },
  });
}
