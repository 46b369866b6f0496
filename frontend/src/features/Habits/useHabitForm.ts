import type { Row } from '../../api/types';
import { NEW_HABIT_VALUES, validateHabit } from '../../domain/habits';
import { useReminderPermission } from '../../hooks/useReminderPermission';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useSheetForm } from '../../hooks/useSheetForm';

/** The form that edits habit, or creates one when habit is null. */
export function useHabitForm(habit: Row<'habit'> | null, onSaved: () => void) {
  const saveChange = useSaveChange();
  const { requestPermission } = useReminderPermission();
  const { name, weekdays, reminderTime } = habit ?? NEW_HABIT_VALUES;

  return useSheetForm({
    initialValues: { name, weekdays, reminderTime },
    validateValues: validateHabit,
    saveValues: async ({ values, changedValues, newId }) => {
      const fields = habit ? changedValues : { ...values, archived: false };
      if (!(await saveChange({ entity: 'habit', id: habit?.id ?? newId, fields }))) return false;
      onSaved();
      if (changedValues.reminderTime) void requestPermission();
      return true;
    },
  });
}
