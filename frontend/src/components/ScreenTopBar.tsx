import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTransitionValue } from '../design/motion';
import { useTheme } from '../design/useTheme';

interface ScreenTopBarProps {
  /** Draw the bar over the body instead of above it. */
  isFloating: boolean;
  /** Fades in `backgroundColor` and a bottom border, which separate the bar from the body. */
  isScrolled: boolean;
  backgroundColor: string;
  children: ReactNode;
}

/** The part of a screen that never scrolls: the status bar inset and the header. */
export function ScreenTopBar({
  isFloating,
  isScrolled,
  backgroundColor,
  children,
}: ScreenTopBarProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const opacity = useTransitionValue(isScrolled ? 1 : 0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const colorStyle = { backgroundColor, borderBottomColor: colors.border };

  return (
    <View style={[{ paddingTop: insets.top }, isFloating && styles.floating]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, colorStyle, fadeStyle]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', top: 0, right: 0, left: 0, zIndex: 1 },
  background: { borderBottomWidth: 1 },
});
