import { Button } from '../../../components/Button';
import { formatDayLabel } from '../../../domain/pathLabels';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { type DayCardProps, HeroCard, HeroMessage } from './HeroCard';

export function SkippedCard({ day }: Pick<DayCardProps, 'day'>) {
  const saveChange = useSaveChange();

  return (
    <HeroCard root={day.root} label={formatDayLabel(day.dayNumber)}>
      <HeroMessage title="Set aside for today" message="It stays on your path for any day." />
      <Button
        label="Bring it back"
        variant="secondary"
        onPress={() =>
          void saveChange({ entity: 'dayTask', id: day.id, fields: { skippedOn: null } })
        }
      />
    </HeroCard>
  );
}
