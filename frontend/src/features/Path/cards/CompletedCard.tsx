import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { countDays, findNextDay } from '../../../domain/pathDays';
import { formatTaskCount } from '../../../domain/pathLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useOpenDay } from '../useOpenDay';
import type { PathProgress } from '../usePathProgress';
import { HeroCard, HeroMessage } from './HeroCard';

export function CompletedCard({ progress }: { progress: PathProgress }) {
  const { path, days } = progress;
  const navigation = useAppNavigation();
  const openDay = useOpenDay(progress);
  const nextMissedDay = findNextDay(days, 'missed');
  const doneCount = countDays(days, 'done');
  const summary = doneCount > 0 ? `You did ${formatTaskCount(doneCount)}. ` : '';

  return (
    <HeroCard root={path.focusRoot} label="Path complete">
      <HeroMessage
        title="Thirty days on"
        message={`${summary}See where you started, then find out what has moved.`}
      />
      <Button
        label="Look back on my path"
        onPress={() => {
          navigation.navigate('PathReview', { pathId: path.id });
        }}
      />
      <Stack gap="none">
        {nextMissedDay && (
          <Button
            label={`Carry on with day ${nextMissedDay.dayNumber}`}
            variant="quiet"
            isCompact
            onPress={() => {
              openDay(nextMissedDay);
            }}
          />
        )}
        <Button
          label="Start a new assessment"
          variant="quiet"
          isCompact
          onPress={() => {
            navigation.navigate('AssessmentIntro');
          }}
        />
      </Stack>
    </HeroCard>
  );
}
