import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatDayLabel } from '../../../domain/pathLabels';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { type DayCardProps, HeroCard, HeroMessage } from './HeroCard';

const TITLE = 'Set aside for today';

export function SkippedCard({ day }: Pick<DayCardProps, 'day'>) {
  const saveChange = useSaveChange();
  useAnnouncement(TITLE);

  return (
    <HeroCard root={day.root} label={formatDayLabel(day.dayNumber)}>
      <HeroMessage title={TITLE} message="It stays on your path, and you can do it any day." />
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
