import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TypingIndicator } from '../../components/TypingIndicator';
import { WrenAvatar } from '../../components/WrenAvatar';
import { useIsOnline } from '../../hooks/useDeviceState';
import type { StepGeneration } from './useMakeSteps';

interface GenerationStatusProps {
  generation: StepGeneration;
  hasSteps: boolean;
}

/** What "Make steps" is doing or has answered; before there are steps, what it offers. */
export function GenerationStatus({ generation, hasSteps }: GenerationStatusProps) {
  const isOnline = useIsOnline();
  const { isWaiting, errorMessage, makeSteps } = generation;

  if (errorMessage) {
    return (
      <Notice variant="error" message={errorMessage} onAction={isOnline ? makeSteps : undefined} />
    );
  }
  if (hasSteps && !isWaiting) return null;
  return (
    <Entrance key={String(isWaiting)}>
      <Card gap="md">
        <Row>
          <WrenAvatar size={36} />
          <Stack gap="none" isFlexible>
            <Text variant="label">Wren</Text>
            <Text variant="caption" color="textMuted">
              Your AI guide
            </Text>
          </Stack>
          {isWaiting && <TypingIndicator label="Wren is making steps" />}
        </Row>
        <Text variant="reading">
          {isWaiting
            ? "I'm working out the steps. You can leave this screen, and they'll be here when you come back."
            : 'I can turn this into a few small steps, and you can change any of them. Or write your own.'}
        </Text>
      </Card>
    </Entrance>
  );
}
