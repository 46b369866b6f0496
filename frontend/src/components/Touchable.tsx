import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { DURATION_MS } from '../design/motion';
import { MIN_TARGET_SIZE } from '../design/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a 44-point target and pressed feedback. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressedScaleDelta = useReducedMotion() ? 0 : 0.015;
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.28 * pressProgress.get(),
    transform: [{ scale: 1 - pressedScaleDelta * pressProgress.get() }],
  }));

  function animatePress(target: number): void {
    pressProgress.set(withTiming(target, { duration: DURATION_MS.press }));
  }

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => {
        animatePress(1);
      }}
      onPressOut={() => {
        animatePress(0);
      }}
      style={[styles.target, style, feedbackStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
