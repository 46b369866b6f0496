import Calendar from 'lucide-react-native/icons/calendar';

import type { Row } from '../../api/types';
import { DateTimeRow } from '../../components/DateTimeRow';
import { type DeletePrompt, FormSheet } from '../../components/FormSheet';
import { LimitedTextField } from '../../components/LimitedTextField';
import { addDays } from '../../domain/calendarDate';
import { formatDayAndMonth } from '../../domain/dateFormat';
import { MAX_LENGTHS } from '../../domain/text';
import { useToday } from '../../hooks/useDeviceState';
import { useServices } from '../../hooks/useRuntime';
import { useGoalForm } from './useGoalForm';

const DEFAULT_TARGET_DAY_COUNT = 30;

interface GoalSheetProps {
  isOpen: boolean;
  /** Null for a new goal. */
  goal: Row<'goal'> | null;
  deletePrompt?: DeletePrompt;
  onSaved: (goalId: string) => void;
  onClose: () => void;
}

export function GoalSheet({ goal, onSaved, ...sheetProps }: GoalSheetProps) {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const form = useGoalForm(goal, onSaved);
  const { values, errors, updateValues } = form;

  return (
    <FormSheet
      {...sheetProps}
      title={goal ? 'Edit goal' : 'New goal'}
      submitLabel="Save goal"
      form={form}
    >
      <LimitedTextField
        label="Title"
        placeholder="Run a 5k"
        autoFocus={!goal}
        value={values.title}
        error={errors?.title}
        limit={MAX_LENGTHS.goalTitle}
        onChangeText={(title) => {
          updateValues({ title });
        }}
      />
      <DateTimeRow
        Picker={DateTimePicker}
        mode="date"
        label="Target date"
        icon={Calendar}
        emptyLabel="None"
        value={values.targetDate}
        defaultValue={addDays(today, DEFAULT_TARGET_DAY_COUNT)}
        minimumDate={today}
        formatValue={(date) => formatDayAndMonth(date, today)}
        onChange={(targetDate) => {
          updateValues({ targetDate });
        }}
      />
    </FormSheet>
  );
}
