import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '../design/motion';
import { SPACING } from '../design/tokens';

const STAGGER_MS = 60;

interface EntranceProps {
  /** The position in a staggered sequence. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fade `children` in on mount. Change the `key` to repeat the animation. */
export function Entrance({ index = 0, style, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: SPACING.sm * (1 - progress.get()) }],
  }));

  useEffect(() => {
    progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS.entrance })));
  }, [progress, index]);

  return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
