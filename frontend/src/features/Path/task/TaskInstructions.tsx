import { Card } from '../../../components/Card';
import { Entrance } from '../../../components/Entrance';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { PathDay } from '../usePathProgress';
import type { Task } from './useTask';

export function TaskInstructions({ task, day }: { task: Task; day: PathDay }) {
  return (
    <Entrance key={task.variant}>
      <Stack gap="lg">
        <Stack gap="sm">
          <Text variant="reading">{task.body}</Text>
          {task.variant !== 'full' && (
            <Text variant="caption" color="textMuted">
              In place of “{day.title}”
            </Text>
          )}
        </Stack>
        {task.doneWhen !== null && (
          <Card gap="xs">
            <Text variant="overline" color={day.root}>
              Done when
            </Text>
            <Text>{task.doneWhen}</Text>
          </Card>
        )}
      </Stack>
    </Entrance>
  );
}
