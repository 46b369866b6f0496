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

/** Today's task and the latest missed ones; after day 30, the earliest missed ones. */
function listFeaturedDays({ days, currentDay }: PathProgress): PathDay[] {
  const missedDays = days.filter(({ state }) => state === 'missed');
  if (!currentDay) return missedDays.slice(0, MAX_MISSED_ROW_COUNT);
  return [currentDay, ...missedDays.slice(-MAX_MISSED_ROW_COUNT).reverse()];
}

export function DayRows({ progress }: { progress: PathProgress }) {
  const { currentDay } = progress;
  const openDay = useOpenDay(progress);

  return listFeaturedDays(progress).map((day) => (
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
