import { AccessibilityInfo } from 'react-native';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { TaskVariant } from '../../../domain/taskVariants';
import { VARIANT_LABELS } from './taskLabels';
import type { Task } from './useTask';

const OPTIONS = [
  { variant: 'twoMinute', label: 'Too big today' },
  { variant: 'alternative', label: 'Not for me' },
] as const;

/** The button of the current variant leads back to the full task, so that focus stays in place. */
export function VariantOptions({ task }: { task: Task }) {
  function selectVariant(variant: TaskVariant): void {
    task.selectVariant(variant);
    AccessibilityInfo.announceForAccessibility(`${VARIANT_LABELS[variant] ?? 'Full task'} shown`);
  }

  return (
    <Stack gap="sm">
      <Row gap="sm" isWrapping>
        {OPTIONS.map(({ variant, label }) => (
          <Button
            key={variant}
            label={variant === task.variant ? 'Show full task' : label}
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => {
              selectVariant(variant === task.variant ? 'full' : variant);
            }}
          />
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        Every version counts as done.
      </Text>
    </Stack>
  );
}
