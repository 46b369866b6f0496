import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_GUTTER, SPACING } from '../design/tokens';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface SheetContentProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The scrolling body of a sheet. It keeps its last props while the sheet animates out. */
export const SheetContent = memo(
  function SheetContent({ title, onClose, children }: SheetContentProps): ReactElement {
    const insets = useSafeAreaInsets();
    useAnnouncement(title);

    return (
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack gap="lg" style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}>
          <Row justify="space-between">
            <Text variant="title" role="heading">
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {children}
        </Stack>
      </BottomSheetScrollView>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

const styles = StyleSheet.create({ content: { paddingHorizontal: SCREEN_GUTTER } });
