import { useEffect } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATION_MS } from '../design/motion';

const TIMING = { duration: DURATION_MS.entrance };
const DRAG_ACTIVATION_DISTANCE = 8;
const CLOSING_DISTANCE = 96;
// In points per second.
const CLOSING_VELOCITY = 800;

/** Slides a panel in and out with isOpen. A downward drag calls onClose, which may refuse. */
export function useSheetMotion(isOpen: boolean, onClose: () => void) {
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [openFraction, isOpen]);

  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight.get() + dragDistance.get() }],
  }));

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => {
      dragDistance.set(Math.max(translationY, 0));
    })
    .onEnd(({ translationY, velocityY }) => {
      dragDistance.set(withTiming(0, TIMING));
      if (translationY > CLOSING_DISTANCE || velocityY > CLOSING_VELOCITY) {
        scheduleOnRN(onClose);
      }
    });

  function measurePanel(event: LayoutChangeEvent): void {
    panelHeight.set(event.nativeEvent.layout.height);
  }

  return { panelStyle, measurePanel, dragGesture };
}
