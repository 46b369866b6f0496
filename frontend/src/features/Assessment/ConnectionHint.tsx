import CloudOff from 'lucide-react-native/icons/cloud-off';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';

const MESSAGE = 'Connect to get your report.';

export function ConnectionHint() {
  useAnnouncement(MESSAGE);

  return (
    <Row gap="sm" justify="center">
      <Icon icon={CloudOff} color="textSecondary" size={16} />
      <Text role="status" variant="captionStrong" color="textSecondary">
        {MESSAGE}
      </Text>
    </Row>
  );
}
