import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { Checkbox } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { SPACING } from '../../design/tokens';
import { useTick } from '../../hooks/useTick';
import { type SavedStep, useSavedSteps } from './useSavedSteps';

/** Home's list of the steps saved from Wren's replies. */
export function SavedSteps() {
  const { steps, saveStatus } = useSavedSteps();
  if (steps.length === 0) return null;

  return (
    <Stack gap="sm">
      <SectionHeader title="Saved from Wren" />
      <ListGroup>
        {steps.map((step) => (
          <StepRow
            key={step.id}
            step={step}
            onStatusChange={(status) => saveStatus(step, status)}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}

interface StepRowProps {
  step: SavedStep;
  onStatusChange: (status: SavedStep['status']) => Promise<boolean>;
}

function StepRow({ step, onStatusChange }: StepRowProps) {
  const tick = useTick(step.status === 'done', (isChecked) =>
    onStatusChange(isChecked ? 'done' : 'saved'),
  );

  return (
    <Row gap="none">
      <Checkbox label={step.text} style={styles.checkbox} {...tick} />
      <View style={styles.dismiss}>
        <IconButton
          variant="quiet"
          icon={X}
          label={`Dismiss: ${step.text}`}
          isDisabled={tick.isChecked}
          onPress={() => void onStatusChange('dismissed')}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The icon, not its touch target, lines up with the card's padding.
  dismiss: { marginRight: -SPACING.md },
  checkbox: { flex: 1 },
});
