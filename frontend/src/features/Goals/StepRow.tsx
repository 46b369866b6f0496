import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import type { Row } from '../../api/types';
import { Checkbox } from '../../components/Checkbox';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../design/tokens';
import { useStepTick } from './useStepTick';

export function StepRow({ step, onEdit }: { step: Row<'goalStep'>; onEdit: () => void }) {
  const tick = useStepTick(step);

  return (
    <View style={styles.row}>
      <Checkbox {...tick} label={step.text} style={styles.checkbox} />
      <IconButton
        icon={Pencil}
        variant="quiet"
        label={`Edit step: ${step.text}`}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  checkbox: { flex: 1 },
});
