import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { createStyles } from '../design/createStyles';
import { RADIUS, SCREEN_GUTTER, SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { ScreenFooter } from './ScreenFooter';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useOverflow } from './useOverflow';

// The title never scrolls, so larger text would leave the content no room above the keyboard.
const MAX_TITLE_FONT_SCALE = 1.2;

export interface SheetContentProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  dragGesture: PanGesture;
  /** The main actions. They stay in view while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The header, scrolling body and footer of a sheet. It keeps its last props while it closes. */
export const SheetContent = memo(
  function SheetContent(props: SheetContentProps): ReactElement {
    const { title, onClose, dragGesture, footer, children } = props;
    const styles = useStyles();
    const { colors } = useTheme();
    const { isOverflowing, measurementProps } = useOverflow();
    useAnnouncement(title);

    return (
      <>
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <Row justify="space-between">
              <Text variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView
          // A hardware keyboard can scroll only a focusable region.
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...measurementProps}
        >
          {children}
        </ScrollView>
        {footer ? (
          <ScreenFooter
            backgroundColor={colors.background}
            bottomInset={0}
            hasDivider={isOverflowing}
          >
            {footer}
          </ScreenFooter>
        ) : null}
      </>
    );
  },
  (_previousProps, nextProps) => !nextProps.isOpen,
);

const useStyles = createStyles(({ colors }) => ({
  header: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
}));
