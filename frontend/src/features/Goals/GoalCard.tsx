import type { Row } from '../../api/types';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatStepProgress, formatTargetDate } from '../../domain/goals';
import { useToday } from '../../hooks/useDeviceState';
import { useRows } from '../../hooks/useRows';
import { StepProgressBar } from './StepProgressBar';

export function GoalCard({ goal, onPress }: { goal: Row<'goal'>; onPress: () => void }) {
  const today = useToday();
  const steps = useRows('goalStep', { group: goal.id });
  if (!steps) return null;

  const target = goal.targetDate && formatTargetDate(goal.targetDate, today);
  const isFlagged = goal.stepsStatus === 'flagged';
  const progress = isFlagged ? 'Support is here if you need it' : formatStepProgress(steps);
  return (
    <Card
      hasChevron
      aria-label={[goal.title, target, progress].filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Stack gap="xs">
        {target ? (
          <Text variant="overline" color="accent">
            {target}
          </Text>
        ) : null}
        <Text variant="heading">{goal.title}</Text>
      </Stack>
      {!isFlagged && steps.length > 0 && <StepProgressBar steps={steps} />}
      <Text variant="caption" color="textMuted">
        {progress}
      </Text>
    </Card>
  );
}
