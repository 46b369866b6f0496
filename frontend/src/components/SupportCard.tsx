import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { Button } from './Button';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TITLE = "You don't have to hold this alone";
const ADVICE =
  'If you might hurt yourself, or someone is in danger, please contact your local emergency services or a crisis line now.';

export function SupportCard({ onOpenSupport }: { onOpenSupport: () => void }): ReactElement {
  useAnnouncement(`${TITLE}. ${ADVICE}`);

  return (
    <Card gap="md">
      <Row>
        <IconBadge icon={HeartHandshake} />
        <Text variant="heading" role="heading">
          {TITLE}
        </Text>
      </Row>
      <Text color="textSecondary">{ADVICE}</Text>
      <Button label="Find support now" onPress={onOpenSupport} />
      <Text variant="caption" color="textMuted">
        Understory is not therapy, diagnosis or professional care.
      </Text>
    </Card>
  );
}
