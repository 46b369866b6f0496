import { useEffect, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const PULSE_DURATION_MS = 700;

interface PulseProps {
  minOpacity: number;
  delayMs?: number;
  style: StyleProp<ViewStyle>;
}

/** A shape whose opacity oscillates; it is static under reduced motion. */
export function Pulse({ minOpacity, delayMs = 0, style }: PulseProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      const fade = withTiming(minOpacity, { duration: PULSE_DURATION_MS });
      opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
    }
    return () => {
      cancelAnimation(opacity);
    };
  }, [opacity, minOpacity, delayMs, isMotionReduced]);

  return <Animated.View style={[style, pulseStyle]} />;
}
