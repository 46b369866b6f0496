import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../design/tokens';
import { useIsCompactWindow } from '../../../design/useIsCompactWindow';
import { formatDayLabel } from '../../../domain/pathLabels';
import { PENDING_TASK_MESSAGE, VARIANT_LABELS } from '../task/taskLabels';
import { TaskTiming } from '../task/TaskTiming';
import { useTask } from '../task/useTask';
import { useOpenDay } from '../useOpenDay';
import { type DayCardProps, HeroCard, HeroMessage } from './HeroCard';

// On a compact window, whole instructions would push the buttons out of view.
const COMPACT_LINE_COUNT = 4;

export function OpenTaskCard({ progress, day }: DayCardProps) {
  const task = useTask(progress, day);
  const openDay = useOpenDay(progress);
  const lineLimit = useIsCompactWindow() ? COMPACT_LINE_COUNT : undefined;
  const variantLabel = VARIANT_LABELS[task.variant];
  const label = formatDayLabel(day.dayNumber);

  if (task.body === null) {
    return (
      <HeroCard root={day.root} label={label}>
        <HeroMessage title="Today's task is on its way" message={PENDING_TASK_MESSAGE} />
      </HeroCard>
    );
  }
  return (
    <HeroCard root={day.root} label={label}>
      <Touchable
        accessibilityHint="Opens the task"
        style={styles.summary}
        onPress={() => {
          openDay(day);
        }}
      >
        {variantLabel === null ? (
          <>
            <Text variant="title">{day.title}</Text>
            <Text color="textSecondary" numberOfLines={lineLimit}>
              {task.body}
            </Text>
          </>
        ) : (
          // The day's title describes only the full task.
          <>
            <Text variant="overline" color="accent">
              {variantLabel}
            </Text>
            <Text variant="heading" numberOfLines={lineLimit}>
              {task.body}
            </Text>
          </>
        )}
        <Row gap="xs">
          <TaskTiming timing={task.timing} />
          <Text variant="captionStrong" color="accent">
            More
          </Text>
          <Icon icon={ChevronRight} color="accent" size={16} />
        </Row>
      </Touchable>
      <Row isWrapping>
        <Button label="Mark done" icon={Check} isFlexible onPress={task.markDone} />
        <Button label="Skip" variant="secondary" onPress={task.skipToday} />
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm, marginBottom: SPACING.xs } });
