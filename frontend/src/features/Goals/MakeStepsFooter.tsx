import ListChecks from 'lucide-react-native/icons/list-checks';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useIsOnline } from '../../hooks/useDeviceState';
import { OFFLINE_AI_MESSAGE } from '../../hooks/useServerAction';
import type { StepGeneration } from './useMakeSteps';

interface MakeStepsFooterProps {
  generation: StepGeneration;
  hasSteps: boolean;
}

export function MakeStepsFooter({ generation, hasSteps }: MakeStepsFooterProps) {
  const isOnline = useIsOnline();
  const onlineCaption = hasSteps ? 'Steps you wrote, edited or ticked stay.' : null;
  const caption = isOnline ? onlineCaption : OFFLINE_AI_MESSAGE;

  return (
    <>
      <Button
        label={hasSteps ? 'Make steps again' : 'Make steps'}
        icon={ListChecks}
        variant={hasSteps ? 'secondary' : 'primary'}
        isDisabled={!isOnline || generation.isWaiting}
        onPress={generation.makeSteps}
      />
      {caption && (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      )}
    </>
  );
}
