import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { DURATION_MS, useTransitionValue } from '../design/motion';
import { RADIUS } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { ROOTS, type Root } from '../domain/roots';
import { Row } from './Row';
import { toPercentage } from './toPercentage';

interface SegmentedProgressBarProps {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
}

/** A progress bar with one equal segment per root, each in the color of its root. */
export function SegmentedProgressBar({
  label,
  value,
  max,
}: SegmentedProgressBarProps): ReactElement {
  const filledSegmentCount = (value / max) * ROOTS.length;

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      gap="xs"
    >
      {ROOTS.map((root, index) => (
        <Segment
          key={root}
          root={root}
          fraction={Math.min(Math.max(filledSegmentCount - index, 0), 1)}
        />
      ))}
    </Row>
  );
}

function Segment({ root, fraction }: { root: Root; fraction: number }): ReactElement {
  const { colors } = useTheme();
  const percent = useTransitionValue(fraction * 100, DURATION_MS.crossFade);
  const fillStyle = useAnimatedStyle(() => ({ width: toPercentage(percent.get()) }));

  return (
    <View style={[styles.track, { backgroundColor: colors.border }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors[root] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { height: '100%' },
});
