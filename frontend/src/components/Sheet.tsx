import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../design/createStyles';
import { DURATION_MS } from '../design/motion';
import { RADIUS, SPACING } from '../design/tokens';
import { Overlay } from './Overlay';
import { SheetContent } from './SheetContent';
import { usePresence } from './usePresence';

const ANIMATION_CONFIG = { duration: DURATION_MS.entrance };

interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Pass false when `onClose` may keep the sheet open, as with unsaved text. */
  canSwipeToClose?: boolean;
  children: ReactNode;
}

/** A bottom sheet sized to `children`, which are mounted anew on each opening. */
export function Sheet({
  isOpen,
  title,
  onClose,
  canSwipeToClose = true,
  children,
}: SheetProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const { isMounted, openCount } = usePresence(isOpen);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
    }
  }, [isOpen]);

  if (!isMounted) {
    return null;
  }
  return (
    <Overlay key={openCount} label={title} onRequestClose={onClose} isClosing={!isOpen}>
      <BottomSheet
        ref={sheetRef}
        // The library's defaults merge the content into one adjustable accessibility element.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={canSwipeToClose}
        topInset={insets.top + SPACING.md}
        onClose={isOpen ? onClose : undefined}
      >
        <SheetContent isOpen={isOpen} title={title} onClose={onClose}>
          {children}
        </SheetContent>
      </BottomSheet>
    </Overlay>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();

  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  handleArea: { alignItems: 'center', paddingVertical: SPACING.sm },
  handle: { width: 40, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.border },
}));
