import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Row as EntityRow } from '../../api/types';
import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { WeekDots } from '../../components/WeekDots';
import { SPACING } from '../../design/tokens';
import { formatClockTime } from '../../domain/dateFormat';
import { formatWeekdays } from '../../domain/habits';
import { useToday } from '../../hooks/useDeviceState';
import { useServices } from '../../hooks/useRuntime';
import { useHabitTick, useRecentDays } from './useHabits';

// The dots wrap below the labels when those would get less than this, scaled by the font size.
const MIN_LABEL_WIDTH = 100;

interface HabitCardProps {
  habit: EntityRow<'habit'>;
  onEdit: () => void;
  onOpenHistory: () => void;
}

export function HabitCard({ habit, onEdit, onOpenHistory }: HabitCardProps) {
  const { uses24HourClock } = useServices().config;
  const { fontScale } = useWindowDimensions();
  const tick = useHabitTick(habit.id, useToday());
  const recentDays = useRecentDays(habit.id);
  const time = habit.reminderTime && formatClockTime(habit.reminderTime, uses24HourClock);
  const schedule = [formatWeekdays(habit.weekdays), time].filter(Boolean).join(' · ');

  return (
    <Card style={styles.card}>
      <Row gap="none">
        <Checkbox {...tick} isLabelHidden label={habit.name} />
        <Row gap="none" isFlexible isWrapping>
          <Touchable
            aria-label={`Edit ${habit.name}, ${schedule}`}
            onPress={onEdit}
            style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
          >
            <Text variant="label">{habit.name}</Text>
            <Text variant="caption" color="textMuted">
              {schedule}
            </Text>
          </Touchable>
          <Touchable
            aria-label={`Last 7 days of ${habit.name}, ${recentDays.filter(Boolean).length} done`}
            onPress={onOpenHistory}
            style={styles.history}
          >
            <WeekDots days={recentDays} />
          </Touchable>
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm },
  labels: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  history: { alignSelf: 'stretch', justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
