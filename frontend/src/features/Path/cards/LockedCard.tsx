import { Button } from '../../../components/Button';
import { formatDayLabel } from '../../../domain/pathLabels';
import { useOpenDay } from '../useOpenDay';
import { type DayCardProps, HeroCard, HeroMessage } from './HeroCard';

export function LockedCard({ progress, day }: DayCardProps) {
  const openDay = useOpenDay(progress);
  const missedDay = progress.days.find(({ state }) => state === 'missed');

  return (
    <HeroCard root={day.root} label={formatDayLabel(day.dayNumber)}>
      <HeroMessage
        title="Your path goes on"
        message="A subscription opens days 4–30, and you can carry on from where you stopped."
      />
      <Button
        label={`Unlock day ${day.dayNumber}`}
        onPress={() => {
          openDay(day);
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
