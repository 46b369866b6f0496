import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { toPercentage } from '../../components/toPercentage';
import { createStyles } from '../../design/createStyles';
import { DURATION_MS, useTransitionValue } from '../../design/motion';
import { RADIUS } from '../../design/tokens';

/** A decorative bar; the text beside it states the count. steps must not be empty. */
export function StepProgressBar({ steps }: { steps: { done: boolean }[] }) {
  const styles = useStyles();
  const doneCount = steps.filter((step) => step.done).length;
  const percent = useTransitionValue((100 * doneCount) / steps.length, DURATION_MS.crossFade);
  const fillStyle = useAnimatedStyle(() => ({ width: toPercentage(percent.get()) }));

  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
