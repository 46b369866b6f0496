import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE, SCREEN_GUTTER, SPACING } from '../design/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';

export interface ScreenHeaderProps {
  onBack?: () => void;
  onClose?: () => void;
  headerCenter?: ReactNode;
  headerTrailing?: ReactNode;
}

export function ScreenHeader({
  onBack,
  onClose,
  headerCenter,
  headerTrailing,
}: ScreenHeaderProps): ReactElement | null {
  if (!onBack && !onClose && !headerCenter && !headerTrailing) {
    return null;
  }
  return (
    <Row style={styles.header}>
      <Row gap="sm" style={styles.side}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
      </Row>
      <Stack align="center" isFlexible>
        {headerCenter}
      </Stack>
      <Row gap="sm" justify="flex-end" style={styles.side}>
        {headerTrailing}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  side: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
