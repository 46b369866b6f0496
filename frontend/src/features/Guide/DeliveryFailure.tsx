import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsOnline } from '../../hooks/useDeviceState';

interface DeliveryFailureProps {
  summary: string;
  detail: string;
  onRetry: () => void;
  /** Undefined for a message that the server has stored. */
  onDiscard: (() => void) | undefined;
}

export function DeliveryFailure({ summary, detail, onRetry, onDiscard }: DeliveryFailureProps) {
  const isOnline = useIsOnline();
  useAnnouncement(`${summary} ${detail}`);

  return (
    <Stack gap="sm" align="flex-end">
      <Text role="alert" variant="caption" color="textSecondary" align="right">
        <Text variant="captionStrong" color="error">
          {summary}
        </Text>{' '}
        {detail}
      </Text>
      <Row gap="xs" justify="flex-end" isWrapping>
        {onDiscard && <Button variant="quiet" isCompact label="Discard" onPress={onDiscard} />}
        <Button
          variant="secondary"
          isCompact
          icon={RotateCw}
          label="Retry"
          isDisabled={!isOnline}
          onPress={onRetry}
        />
      </Row>
    </Stack>
  );
}
