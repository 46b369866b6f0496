import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '../../../components/ListGroup';
import { Quote } from '../../../components/Quote';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../design/tokens';
import { isDayLocked } from '../../../domain/pathDays';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { DIFFICULTY_LABELS, VARIANT_LABELS } from '../task/taskLabels';
import type { PathDay } from '../usePathProgress';

function formatOutcome({ dayNumber, state, variant, difficulty }: PathDay): string {
  const details =
    state === 'done' ? [VARIANT_LABELS[variant], difficulty && DIFFICULTY_LABELS[difficulty]] : [];
  return [`Day ${dayNumber}`, ...details].filter(Boolean).join(' · ');
}

type DayHistoryProps = PropsWithChildren<{ title: string; days: PathDay[] }>;

/** A titled list of days with their notes, below children; nothing when days is empty. */
export function DayHistory({ title, days, children }: DayHistoryProps) {
  const navigation = useAppNavigation();
  if (days.length === 0) return null;

  return (
    <Stack>
      <SectionHeader title={title} />
      {children}
      <ListGroup>
        {days.map((day) => (
          <Touchable
            key={day.id}
            style={styles.row}
            onPress={() => {
              navigation.navigate('TaskDetail', { taskId: day.id });
            }}
          >
            <Text variant="caption" color="textMuted">
              {formatOutcome(day)}
            </Text>
            {!isDayLocked(day.state) && <Text variant="label">{day.title}</Text>}
            {day.note?.trim() ? <Quote text={day.note.trim()} color={day.root} /> : null}
          </Touchable>
        ))}
      </ListGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.xs, paddingVertical: SPACING.md } });
