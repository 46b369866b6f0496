import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

/** A validation message, announced when it appears. */
export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);

  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} color="error" size={16} />
      <Text role="alert" variant="captionStrong" color="error">
        {message}
      </Text>
    </Row>
  );
}
