import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';

export type SaveState = 'idle' | 'saving' | 'saved' | 'failed';

interface SaveStatusProps {
  status: SaveState;
  savedLabel?: string;
  onRetry: () => void;
}

export function SaveStatus({
  status,
  savedLabel = 'Saved',
  onRetry,
}: SaveStatusProps): ReactElement | null {
  if (status === 'idle') {
    return null;
  }
  if (status === 'failed') {
    return (
      <Row gap="sm">
        <FieldError message="Not saved" />
        <TextLink label="Retry" role="button" variant="captionStrong" onPress={onRetry} />
      </Row>
    );
  }
  return (
    <Row gap="xs">
      {status === 'saved' && <Icon icon={Check} color="textMuted" size={14} />}
      <Text variant="caption" color="textMuted">
        {status === 'saved' ? savedLabel : 'Saving…'}
      </Text>
    </Row>
  );
}
