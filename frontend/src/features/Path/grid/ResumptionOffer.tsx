import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import type { PathProgress } from '../usePathProgress';
import { useResumption } from '../useResumption';

/** Unlike Home's card, it stays after the member declines, so that declining is reversible. */
export function ResumptionOffer({ progress }: { progress: PathProgress }) {
  const resumption = useResumption(progress);
  if (!resumption) return null;

  return (
    <Card gap="md">
      <Text color="textSecondary">
        {`Today can become day ${resumption.dayNumber}, with nothing to catch up on.`}
      </Text>
      <Button
        label="Pick up where I stopped"
        variant="secondary"
        isCompact
        onPress={resumption.acceptOffer}
      />
    </Card>
  );
}
