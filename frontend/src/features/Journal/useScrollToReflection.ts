import { useLayoutEffect, useRef } from 'react';
import { Keyboard, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../design/tokens';
import type { ReflectionState } from './useReflection';

/** Reveals the start of a requested reflection, which a long entry pushes out of view. */
export function useScrollToReflection({ wasRequested, isWaiting }: ReflectionState) {
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isScrollDue = useRef(false);

  useLayoutEffect(() => {
    // Scrolling would hide the caret of a member who went on writing while they waited.
    isScrollDue.current = wasRequested && (isWaiting || !Keyboard.isVisible());
  }, [wasRequested, isWaiting]);

  function handleReflectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!isScrollDue.current) return;
    isScrollDue.current = false;
    const y = nativeEvent.layout.y - SPACING.md;
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return { scrollRef, handleReflectionLayout };
}
