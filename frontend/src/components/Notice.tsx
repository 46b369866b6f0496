import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getTintColor } from '../design/tint';
import { RADIUS, SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const VARIANT_ICONS = { info: Info, error: CircleAlert, offline: CloudOff };

interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANT_ICONS;
  actionLabel?: string;
  onAction?: () => void;
}

/** An inline message, announced when it appears. */
export function Notice({
  message,
  variant = 'info',
  actionLabel = 'Retry',
  onAction,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const isError = variant === 'error';
  const backgroundColor = isError ? getTintColor(colors, 'error') : colors.control;
  useAnnouncement(message);

  return (
    <Row style={[styles.notice, { backgroundColor }]}>
      <Icon icon={VARIANT_ICONS[variant]} color={isError ? 'error' : 'textSecondary'} size={18} />
      <Row gap="none" isFlexible isWrapping>
        <Text
          role={isError ? 'alert' : 'status'}
          color={isError ? 'text' : 'textSecondary'}
          style={styles.message}
        >
          {message}
        </Text>
        {onAction && (
          <TextLink
            label={actionLabel}
            role="button"
            color={isError ? 'error' : 'accent'}
            onPress={onAction}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.field },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
    fontSize: 15,
    lineHeight: 21,
  },
});
