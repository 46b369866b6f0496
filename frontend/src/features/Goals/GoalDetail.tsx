import Pencil from 'lucide-react-native/icons/pencil';

import type { Row } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { formatTargetDate } from '../../domain/goals';
import { useToday } from '../../hooks/useDeviceState';
import { useSaveChange } from '../../hooks/useSaveChange';
import { useSheetState } from '../../hooks/useSheetState';
import { FlaggedGoalSupport } from './FlaggedGoalSupport';
import { GenerationStatus } from './GenerationStatus';
import { GoalSheet } from './GoalSheet';
import { MakeStepsFooter } from './MakeStepsFooter';
import { StepList } from './StepList';
import { useMakeSteps } from './useMakeSteps';

interface GoalDetailProps {
  goal: Row<'goal'>;
  steps: Row<'goalStep'>[];
  onBack: () => void;
}

export function GoalDetail({ goal, steps, onBack }: GoalDetailProps) {
  const today = useToday();
  const saveChange = useSaveChange();
  const sheet = useSheetState();
  const generation = useMakeSteps(goal);
  const hasSteps = steps.length > 0;

  async function deleteGoal(): Promise<void> {
    if (await saveChange({ entity: 'goal', id: goal.id, fields: null })) onBack();
  }

  return (
    <Screen
      overline={goal.targetDate ? `Goal · ${formatTargetDate(goal.targetDate, today)}` : 'Goal'}
      title={goal.title}
      titleVariant="title"
      onBack={onBack}
      headerTrailing={<IconButton icon={Pencil} label="Edit goal" onPress={sheet.openSheet} />}
      footer={
        !generation.showsSupport && <MakeStepsFooter generation={generation} hasSteps={hasSteps} />
      }
    >
      {generation.showsSupport ? (
        <FlaggedGoalSupport onDismiss={generation.dismissSupport} />
      ) : (
        <>
          <GenerationStatus generation={generation} hasSteps={hasSteps} />
          <StepList goal={goal} steps={steps} />
        </>
      )}
      <GoalSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        goal={goal}
        deletePrompt={{
          title: 'Delete this goal?',
          message: `“${goal.title}” and its steps will be deleted. This can't be undone.`,
          confirmLabel: 'Delete goal',
          onConfirm: () => void deleteGoal(),
        }}
        onSaved={sheet.closeSheet}
        onClose={sheet.closeSheet}
      />
    </Screen>
  );
}
