import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';

import { createStyles } from '../design/createStyles';
import { DURATION_MS } from '../design/motion';
import { ThemeScope } from '../design/ThemeScope';
import { ConcealmentContext } from './ConcealmentContext';

interface OverlayProps {
  /** The accessible name of the dialog. */
  label: string;
  /** Called for a press on the backdrop, Android Back and the VoiceOver escape gesture. */
  onRequestClose: () => void;
  isClosing?: boolean;
  children: ReactNode;
}

/** A modal layer with a backdrop, above all navigators, that ends at the top of the keyboard. */
export function Overlay(props: OverlayProps): ReactElement | null {
  const isConcealed = use(ConcealmentContext);
  // A layer presented after the lock screen would be above it and take its touches.
  const [isPresented, setIsPresented] = useState(!isConcealed);
  if (!isPresented && !isConcealed) {
    setIsPresented(true);
  }

  return isPresented ? <OverlayLayer {...props} isConcealed={isConcealed} /> : null;
}

function OverlayLayer({
  label,
  onRequestClose,
  isClosing = false,
  isConcealed,
  children,
}: OverlayProps & { isConcealed: boolean }): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: DURATION_MS.entrance }));
  }, [opacity, isClosing]);

  useEffect(() => {
    // Unlike Modal, FullWindowOverlay leaves the focus in the input underneath it.
    if (Platform.OS === 'ios') {
      Keyboard.dismiss();
    }
  }, []);

  const content = (
    <ThemeScope name="base">
      <GestureHandlerRootView style={[styles.fill, isConcealed && styles.concealed]}>
        <View
          // Initial focus goes here rather than to the first, possibly destructive, button.
          tabIndex={-1}
          collapsable={false}
          aria-hidden={isClosing || isConcealed}
          onAccessibilityEscape={onRequestClose}
          style={[styles.layer, isClosing && styles.inert]}
        >
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Animated.View
              aria-hidden
              onStartShouldSetResponder={() => true}
              onResponderRelease={onRequestClose}
              style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
            />

            <View style={styles.passThrough}>{children}</View>
          </KeyboardAvoidingView>
        </View>
      </GestureHandlerRootView>
    </ThemeScope>
  );

  // iOS cannot present a Modal while another one is open or closing, as when a sheet leads to a dialog.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isConcealed}>
        {content}
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  inert: { pointerEvents: 'none' },
  concealed: { opacity: 0, pointerEvents: 'none' },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
}));
