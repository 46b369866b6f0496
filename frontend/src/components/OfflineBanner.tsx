import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { createStyles } from '../design/createStyles';
import { RADIUS, SPACING } from '../design/tokens';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function OfflineBanner({
  message = "You're offline. Your writing is saved here.",
}: {
  message?: string;
}): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <Row gap="sm" justify="center" style={styles.banner}>
      <Icon icon={CloudOff} color="textSecondary" size={16} />
      <Text role="status" variant="caption" color="textSecondary">
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { padding: SPACING.md, borderRadius: RADIUS.field, backgroundColor: colors.control },
}));
