import Bell from 'lucide-react-native/icons/bell';

import type { Row } from '../../api/types';
import { DateTimeRow } from '../../components/DateTimeRow';
import { FormSheet } from '../../components/FormSheet';
import { LimitedTextField } from '../../components/LimitedTextField';
import { formatClockTime } from '../../domain/dateFormat';
import { MAX_LENGTHS } from '../../domain/text';
import { useServices } from '../../hooks/useRuntime';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { useHabitDeletePrompt } from './useHabitDeletePrompt';
import { useHabitForm } from './useHabitForm';
import { WeekdayPicker } from './WeekdayPicker';

const DEFAULT_REMINDER_TIME = '08:00';

interface HabitSheetProps {
  isOpen: boolean;
  /** Null for a new habit. */
  habit: Row<'habit'> | null;
  onClose: () => void;
}

export function HabitSheet({ isOpen, habit, onClose }: HabitSheetProps) {
  const { config, DateTimePicker } = useServices();
  const form = useHabitForm(habit, onClose);
  const deletePrompt = useHabitDeletePrompt(habit);
  const { values, errors, updateValues } = form;

  return (
    <FormSheet
      isOpen={isOpen}
      title={habit ? 'Edit habit' : 'New habit'}
      submitLabel="Save habit"
      form={form}
      deletePrompt={deletePrompt}
      onClose={onClose}
    >
      <LimitedTextField
        label="Name"
        placeholder="Walk before coffee"
        autoFocus={!habit}
        value={values.name}
        error={errors?.name}
        limit={MAX_LENGTHS.habitName}
        onChangeText={(name) => {
          updateValues({ name });
        }}
      />
      <WeekdayPicker
        weekdays={values.weekdays}
        error={errors?.weekdays}
        onChange={(weekdays) => {
          updateValues({ weekdays });
        }}
      />
      <DateTimeRow
        Picker={DateTimePicker}
        mode="time"
        label="Reminder"
        icon={Bell}
        value={values.reminderTime}
        defaultValue={DEFAULT_REMINDER_TIME}
        formatValue={(time) => formatClockTime(time, config.uses24HourClock)}
        onChange={(reminderTime) => {
          updateValues({ reminderTime });
        }}
      />
      {values.reminderTime !== null && <ReminderPermissionNotice />}
    </FormSheet>
  );
}
