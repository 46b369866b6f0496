import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION_MS } from '../design/motion';
import { useTheme } from '../design/useTheme';

// The second tap of a double tap on the control that opened the overlay lands on the backdrop.
const DOUBLE_TAP_INTERVAL_MS = 300;

interface BackdropProps {
  isClosing: boolean;
  onPress: () => void;
}

/** Dims what is behind an overlay. Screen readers use the overlay's own controls instead. */
export function Backdrop({ isClosing, onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme();
  const isPressable = useRef(false);
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isClosing ? 0 : 1, { duration: DURATION_MS.entrance }));
  }, [opacity, isClosing]);

  useEffect(() => {
    const timer = setTimeout(() => {
      isPressable.current = true;
    }, DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
    };
  }, []);

  return (
    <Animated.View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => {
        if (isPressable.current) onPress();
      }}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}
    />
  );
}
