import type { Row } from '../../api/types';
import type { DeletePrompt } from '../../components/FormSheet';
import { useSaveChange } from '../../hooks/useSaveChange';

/** The confirmation that archives habit; null when habit is null. */
export function useHabitDeletePrompt(habit: Row<'habit'> | null): DeletePrompt | null {
  const saveChange = useSaveChange();
  if (!habit) return null;

  const consequence = habit.reminderTime
    ? 'leaves your list and its reminders stop'
    : 'leaves your list';
  return {
    title: 'Delete this habit?',
    message: `“${habit.name}” ${consequence}. The days you ticked still count.`,
    confirmLabel: 'Delete habit',
    onConfirm: () => void saveChange({ entity: 'habit', id: habit.id, fields: { archived: true } }),
  };
}
