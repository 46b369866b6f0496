import { Button } from '../../../components/Button';
import type { PathProgress } from '../usePathProgress';
import type { Resumption } from '../useResumption';
import { HeroCard, HeroMessage } from './HeroCard';

interface ResumptionCardProps {
  progress: PathProgress;
  resumption: Resumption;
}

export function ResumptionCard({ progress, resumption }: ResumptionCardProps) {
  return (
    <HeroCard root={progress.path.focusRoot} label="Your path">
      <HeroMessage
        title="Your place is still here"
        message={`Today becomes day ${resumption.dayNumber}, and the rest of the path moves with you. There is nothing to catch up on.`}
      />
      <Button label="Pick up where I stopped" onPress={resumption.acceptOffer} />
      <Button
        label={`Stay on day ${progress.currentDayNumber}`}
        variant="quiet"
        isCompact
        onPress={resumption.declineOffer}
      />
    </HeroCard>
  );
}
