import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../design/createStyles';
import { RADIUS, SPACING } from '../design/tokens';
import { Overlay } from './Overlay';
import { SheetContent, type SheetContentProps } from './SheetContent';
import { usePresence } from './usePresence';
import { useSheetMotion } from './useSheetMotion';

type SheetProps = Omit<SheetContentProps, 'dragGesture'>;

/** A bottom sheet sized to `children`, which are mounted anew on each opening. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, title, onClose } = props;
  const { isMounted, openCount } = usePresence(isOpen);

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay key={openCount} label={title} onRequestClose={onClose} isClosing={!isOpen}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

// Flexbox alone sizes and places the panel, so it follows the keyboard in the same frame.
function SheetPanel(props: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panelStyle, measurePanel, dragGesture } = useSheetMotion(props.isOpen, props.onClose);

  return (
    <View style={[styles.frame, { paddingTop: insets.top + SPACING.md }]}>
      <Animated.View
        onLayout={measurePanel}
        style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}
      >
        <SheetContent {...props} dragGesture={dragGesture} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
