import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../design/createStyles';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../design/tokens';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { Overlay } from './Overlay';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Content between the message and the buttons, such as a field or an error. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
  isDestructive = false,
  isLoading = false,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useAnnouncement(isOpen ? title : null);

  function cancelUnlessLoading(): void {
    if (!isLoading) {
      onCancel();
    }
  }

  if (!isOpen) {
    return null;
  }
  return (
    <Overlay label={title} onRequestClose={cancelUnlessLoading}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Entrance style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Stack gap="sm">
              <Text variant="title" role="heading">
                {title}
              </Text>
              <Text color="textSecondary">{message}</Text>
            </Stack>
            {children}
            <Stack gap="sm">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel}
                variant="secondary"
                isDisabled={isLoading}
                onPress={onCancel}
              />
            </Stack>
          </ScrollView>
        </Entrance>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_GUTTER,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.xl, padding: SPACING.xxl },
}));
