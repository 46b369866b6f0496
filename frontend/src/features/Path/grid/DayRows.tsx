import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { DayState } from '../../../domain/pathDays';
import { useOpenDay } from '../useOpenDay';
import type { PathDay, PathProgress } from '../usePathProgress';

// The grid reaches every missed day; a long list of them would read as a debt.
const MAX_MISSED_ROW_COUNT = 2;

const CAPTIONS: Partial<Record<DayState, string>> = {
  done: 'Done.',
  missed: 'Still yours to do, any day.',
  lockedBySubscription: 'Days 4–30 open with a subscription.',
};

function getTitle({ dayNumber, state, title }: PathDay): string {
  if (state === 'lockedBySubscription') return 'Your path goes on';
  return title ?? `Your task for day ${dayNumber}`;
}

/** Today's task and the most recent missed ones. */
export function DayRows({ progress }: { progress: PathProgress }) {
  const { days, currentDay } = progress;
  const openDay = useOpenDay(progress);
  const missedDays = days.filter(({ state }) => state === 'missed').slice(-MAX_MISSED_ROW_COUNT);

  return [...(currentDay ? [currentDay] : []), ...missedDays.reverse()].map((day) => (
    <Card
      key={day.id}
      gap="xs"
      hasChevron
      onPress={() => {
        openDay(day);
      }}
    >
      <Text variant="overline" color={day === currentDay ? 'accent' : 'textMuted'}>
        {`${day === currentDay ? 'Today' : 'Missed'} · Day ${day.dayNumber}`}
      </Text>
      <Text variant="heading">{getTitle(day)}</Text>
      {day.state !== 'open' && (
        <Text variant="caption" color="textMuted">
          {CAPTIONS[day.state]}
        </Text>
      )}
    </Card>
  ));
}
