import { use, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { ThemeScope } from '../design/ThemeScope';
import { Backdrop } from './Backdrop';
import { ConcealmentContext } from './ConcealmentContext';
import { ToastOutlet } from './ToastOutlet';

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
  const insets = useSafeAreaInsets();

  // Unlike Modal, FullWindowOverlay leaves the focus in the input underneath it. A passive effect
  // could run after an autoFocus input in children has taken the focus, and blur that one.
  useLayoutEffect(() => {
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
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard covers the bottom inset, which children pad.
            keyboardVerticalOffset={-insets.bottom}
            style={styles.fill}
          >
            <Backdrop isClosing={isClosing} onPress={onRequestClose} />
            <View style={styles.passThrough}>{children}</View>
          </KeyboardAvoidingView>
          <ToastOutlet />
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

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  inert: { pointerEvents: 'none' },
  concealed: { opacity: 0, pointerEvents: 'none' },
  passThrough: { flex: 1, pointerEvents: 'box-none' },
});
