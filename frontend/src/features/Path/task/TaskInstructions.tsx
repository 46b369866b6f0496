import { Card } from '../../../components/Card';
import { Entrance } from '../../../components/Entrance';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Root } from '../../../domain/roots';
import { VARIANT_LABELS } from './taskLabels';
import type { Task } from './useTask';

export function TaskInstructions({ task, root }: { task: Task; root: Root }) {
  const variantLabel = VARIANT_LABELS[task.variant];

  return (
    <Entrance key={task.variant}>
      <Stack gap="lg">
        <Stack gap="xs">
          {variantLabel !== null && (
            <Text variant="overline" color={root}>
              {variantLabel}
            </Text>
          )}
          <Text variant="reading">{task.body}</Text>
        </Stack>
        {task.doneWhen !== null && (
          <Card gap="xs">
            <Text variant="overline" color={root}>
              Done when
            </Text>
            <Text>{task.doneWhen}</Text>
          </Card>
        )}
      </Stack>
    </Entrance>
  );
}
