import { Button } from '../../../components/Button';
import { countDays } from '../../../domain/pathDays';
import { formatTaskCount } from '../../../domain/pathLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { PathProgress } from '../usePathProgress';
import { HeroCard, HeroMessage } from './HeroCard';

export function CompletedCard({ progress: { path, days } }: { progress: PathProgress }) {
  const navigation = useAppNavigation();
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
      <Button
        label="Start a new assessment"
        variant="quiet"
        isCompact
        onPress={() => {
          navigation.navigate('AssessmentIntro');
        }}
      />
    </HeroCard>
  );
}
