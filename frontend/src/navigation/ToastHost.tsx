import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Toast } from '../components/Toast';
import { SCREEN_GUTTER, SPACING } from '../design/tokens';
import { useRuntime } from '../hooks/useRuntime';

const TOAST_DURATION_MS = 4000;

/** Shows the current toast at the top of the window, where the keyboard cannot cover it. */
export function ToastHost() {
  const { overlayStore } = useRuntime();
  const toast = useStore(overlayStore, (state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => {
      overlayStore.setState({ toast: null });
    }, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [overlayStore, toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: insets.top + SPACING.sm }]}>
      <Toast message={toast.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: SCREEN_GUTTER, right: SCREEN_GUTTER, pointerEvents: 'none' },
});
