import { ChoiceChips } from '../../../components/ChoiceChips';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { TaskDifficulty } from '../../../domain/taskVariants';
import { useServices } from '../../../hooks/useRuntime';
import { useSaveChange } from '../../../hooks/useSaveChange';
import type { PathDay } from '../usePathProgress';
import { DIFFICULTY_LABELS } from './taskLabels';

const OPTIONS = (['easy', 'aboutRight', 'hard'] as const).map((value) => ({
  value,
  label: DIFFICULTY_LABELS[value],
}));

/** Pressing the selected rating clears it. */
export function DifficultyRating({ day }: { day: PathDay }) {
  const { haptics } = useServices();
  const saveChange = useSaveChange();

  function toggleDifficulty(selectedDifficulty: TaskDifficulty): void {
    const difficulty = selectedDifficulty === day.difficulty ? null : selectedDifficulty;
    haptics.playSelection();
    void saveChange({ entity: 'dayTask', id: day.id, fields: { difficulty } });
  }

  return (
    <Stack gap="sm">
      <Text variant="caption" color="textMuted">
        How was it? Only if you like.
      </Text>
      <ChoiceChips
        label="How was it?"
        isFlexible
        options={OPTIONS}
        value={day.difficulty}
        onChange={toggleDifficulty}
      />
    </Stack>
  );
}
