import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { Svg } from 'react-native-svg';

import { ROOTS, type Root } from '../../domain/roots';
import { CANVAS, formatViewBox } from './geometry';
import { RootShape } from './RootShape';

const GROWTH_DURATION_MS = 5000;
const STAGGER_MS = 450;
const INITIAL_SCALE = 0.08;
// Space above the origin for the stroke width, in illustration units.
const TOP_MARGIN = 3;

interface GrowingRootProps {
  root: Root;
  /** Points per illustration unit. */
  unitSize: number;
}

/** One root in its own layer, so that it grows by a view transform without redrawing the SVG. */
export function GrowingRoot({ root, unitSize }: GrowingRootProps): ReactElement {
  const scale = useSharedValue(useReducedMotion() ? 1 : INITIAL_SCALE);
  const growthStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const top = (CANVAS.heightAboveOrigin - TOP_MARGIN) * unitSize;

  useEffect(() => {
    const growth = withTiming(1, {
      duration: GROWTH_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
    scale.set(withDelay(ROOTS.indexOf(root) * STAGGER_MS, growth));
  }, [scale, root]);

  return (
    <Animated.View style={[styles.layer, { top }, growthStyle]}>
      <Svg
        width={CANVAS.width * unitSize}
        height={CANVAS.heightBelowOrigin * unitSize}
        viewBox={formatViewBox(
          -CANVAS.width / 2,
          -TOP_MARGIN,
          CANVAS.width,
          CANVAS.heightBelowOrigin,
        )}
      >
        <RootShape root={root} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', transformOrigin: 'top' } });
