import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';

const OFFLINE_MESSAGE = 'Connect to get your report.';

/** One announced line about the button below it. */
export function FooterHint({ icon, message }: { icon: LucideIcon; message: string }) {
  useAnnouncement(message);

  return (
    <Row gap="sm" justify="center">
      <Icon icon={icon} color="textSecondary" size={16} />
      <Text role="status" variant="captionStrong" color="textSecondary">
        {message}
      </Text>
    </Row>
  );
}

export function ConnectionHint() {
  return <FooterHint icon={CloudOff} message={OFFLINE_MESSAGE} />;
}
