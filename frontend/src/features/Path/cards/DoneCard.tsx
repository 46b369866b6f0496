import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Divider } from '../../../components/Divider';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { SPACING } from '../../../design/tokens';
import { countDays, PATH_DAY_COUNT } from '../../../domain/pathDays';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { CompletionSummary } from '../task/CompletionSummary';
import { VARIANT_LABELS } from '../task/taskLabels';
import { useOpenDay } from '../useOpenDay';
import type { PathDay } from '../usePathProgress';
import { type DayCardProps, HeroCard } from './HeroCard';

function describeNextDay({ dayNumber, state, title }: PathDay): string {
  if (state === 'lockedBySubscription') return `Day ${dayNumber} opens with a subscription.`;
  return title ?? `Day ${dayNumber}`;
}

export function DoneCard({ progress, day }: DayCardProps) {
  const navigation = useAppNavigation();
  const openDay = useOpenDay(progress);
  const nextDay = progress.days.find(({ dayNumber }) => dayNumber === day.dayNumber + 1);

  return (
    <HeroCard
      root={day.root}
      label={`${countDays(progress.days, 'done')} of ${PATH_DAY_COUNT} done`}
    >
      <CompletionSummary day={day} detail={VARIANT_LABELS[day.variant] ?? day.title} />
      <Row style={styles.noteRow}>
        <TextLink
          label={day.note?.trim() ? 'Read my note' : 'Add a note'}
          onPress={() => {
            openDay(day);
          }}
        />
      </Row>
      {nextDay ? (
        <Stack gap="md">
          <Divider />
          <Stack gap="xs">
            <Text variant="overline" color="textMuted">
              Tomorrow
            </Text>
            <Text color="textSecondary">{describeNextDay(nextDay)}</Text>
          </Stack>
        </Stack>
      ) : (
        <Button
          label="Look back on my path"
          onPress={() => {
            navigation.navigate('PathReview', { pathId: day.pathId });
          }}
        />
      )}
    </HeroCard>
  );
}

// The link's touch target already supplies the vertical space.
const styles = StyleSheet.create({ noteRow: { marginVertical: -SPACING.sm } });
