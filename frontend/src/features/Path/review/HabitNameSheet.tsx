import { FormSheet } from '../../../components/FormSheet';
import { LimitedTextField } from '../../../components/LimitedTextField';
import { NEW_HABIT_VALUES, validateHabit } from '../../../domain/habits';
import { MAX_LENGTHS } from '../../../domain/text';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { useSheetForm } from '../../../hooks/useSheetForm';

interface HabitNameSheetProps {
  isOpen: boolean;
  initialName: string;
  onSaved: (name: string) => void;
  onClose: () => void;
}

export function HabitNameSheet({ isOpen, initialName, onSaved, onClose }: HabitNameSheetProps) {
  const saveChange = useSaveChange();
  const form = useSheetForm({
    initialValues: { ...NEW_HABIT_VALUES, name: initialName },
    validateValues: validateHabit,
    saveValues: async ({ values, newId }) => {
      const fields = { ...values, archived: false };
      if (!(await saveChange({ entity: 'habit', id: newId, fields }))) return false;
      onSaved(values.name);
      onClose();
      return true;
    },
  });

  return (
    <FormSheet
      isOpen={isOpen}
      title="Name your habit"
      submitLabel="Save habit"
      form={form}
      onClose={onClose}
    >
      <LimitedTextField
        label="Habit name"
        hint="Every day to begin with. You can change the days in Habits."
        limit={MAX_LENGTHS.habitName}
        value={form.values.name}
        error={form.errors?.name}
        onChangeText={(name) => {
          form.updateValues({ name });
        }}
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}
