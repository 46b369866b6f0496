import { Button } from '../../../components/Button';
import { findNextDay } from '../../../domain/pathDays';
import { useOpenDay } from '../useOpenDay';
import { type DayCardProps, HeroCard, HeroMessage } from './HeroCard';

export function LockedCard({ progress, day }: DayCardProps) {
  const openDay = useOpenDay(progress);
  // A late subscriber resumes after the last done day, not on the current one.
  const nextLockedDay = findNextDay(progress.days, 'lockedBySubscription') ?? day;
  const missedDay = progress.days.find(({ state }) => state === 'missed');

  return (
    <HeroCard root={day.root} label="Your path">
      <HeroMessage
        title={`Day ${nextLockedDay.dayNumber} is waiting`}
        message="A subscription opens days 4–30. Your journal, habits and report stay free."
      />
      <Button
        label={`Unlock day ${nextLockedDay.dayNumber}`}
        onPress={() => {
          openDay(nextLockedDay);
        }}
      />
      {missedDay && (
        <Button
          label={`Do day ${missedDay.dayNumber} for free`}
          variant="quiet"
          isCompact
          onPress={() => {
            openDay(missedDay);
          }}
        />
      )}
    </HeroCard>
  );
}
