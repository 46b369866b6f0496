import { createContext, use, useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { MIN_TARGET_SIZE, SCREEN_GUTTER, SPACING } from '../design/tokens';
import { Toast } from './Toast';

// Below the header, so that a toast never hides Back or the Retry of a failed save.
const HEADER_CLEARANCE = MIN_TARGET_SIZE + SPACING.xl;

export const ToastMessageContext = createContext<string | null>(null);

// In mount order, which is also the stacking order of their layers.
const useOutletIds = create<{ ids: string[] }>(() => ({ ids: [] }));

/**
 * Shows the current toast at the top of the window, where the keyboard cannot cover it. An overlay
 * is a native layer above the root view, so each layer has an outlet and only the top one draws.
 */
export function ToastOutlet(): ReactElement | null {
  const id = useId();
  const message = use(ToastMessageContext);
  const insets = useSafeAreaInsets();
  const isTopmost = useOutletIds(({ ids }) => ids.at(-1) === id);

  useEffect(() => {
    useOutletIds.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => {
      useOutletIds.setState(({ ids }) => ({ ids: ids.filter((otherId) => otherId !== id) }));
    };
  }, [id]);

  if (message === null || !isTopmost) {
    return null;
  }
  return (
    <View style={[styles.outlet, { top: insets.top + HEADER_CLEARANCE }]}>
      <Toast message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
