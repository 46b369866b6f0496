import type { Row } from '../../api/types';
import { Checkbox } from '../../components/Checkbox';
import { Entrance } from '../../components/Entrance';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { TextLink } from '../../components/TextLink';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNextStep } from './useNextStep';
import { useStepTick } from './useStepTick';

export function NextGoalStep() {
  const navigation = useAppNavigation();
  const nextStep = useNextStep();
  if (!nextStep) return null;

  const { goal, step, holdStep } = nextStep;
  return (
    <Stack gap="none">
      <SectionHeader
        title="Toward your goal"
        action={
          <TextLink
            variant="captionStrong"
            label="All steps"
            onPress={() => {
              navigation.navigate('Goal', { goalId: goal.id });
            }}
          />
        }
      />
      <ListGroup>
        <Entrance key={step.id}>
          <StepCheckbox step={step} goalTitle={goal.title} onTick={holdStep} />
        </Entrance>
      </ListGroup>
    </Stack>
  );
}

interface StepCheckboxProps {
  step: Row<'goalStep'>;
  goalTitle: string;
  onTick: () => void;
}

function StepCheckbox({ step, goalTitle, onTick }: StepCheckboxProps) {
  const { isChecked, onChange } = useStepTick(step);

  return (
    <Checkbox
      label={step.text}
      subtitle={goalTitle}
      isChecked={isChecked}
      onChange={() => {
        onTick();
        onChange();
      }}
    />
  );
}
