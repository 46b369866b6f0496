import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { IconBadge } from '../../../components/IconBadge';
import { DURATION_MS } from '../../../design/motion';
import { RADIUS } from '../../../design/tokens';
import { useTheme } from '../../../design/useTheme';
import { type Root, ROOTS } from '../../../domain/roots';

const BADGE_SIZE = 44;
const PARTICLE_SIZE = 7;
const PARTICLE_DISTANCE = 38;

function Particle({ root, progress }: { root: Root; progress: SharedValue<number> }) {
  const { colors } = useTheme();
  const rotate = `${(360 / ROOTS.length) * ROOTS.indexOf(root)}deg`;
  const motionStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.7, 1], [1, 1, 0]),
    transform: [{ rotate }, { translateY: -PARTICLE_DISTANCE * progress.get() }],
  }));

  return (
    <Animated.View style={[styles.particle, { backgroundColor: colors[root] }, motionStyle]} />
  );
}

/** A decorative check mark that scales in and emits one particle in each root's color. */
export function CompletionBadge({ root }: { root: Root }) {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.5, 1], [0.3, 1.15, 1]) }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: 2 * DURATION_MS.crossFade }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.container}>
      {ROOTS.map((particleRoot) => (
        <Particle key={particleRoot} root={particleRoot} progress={progress} />
      ))}
      <Animated.View style={scaleStyle}>
        <IconBadge icon={Check} color="onAccent" backgroundColor={root} size={BADGE_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  particle: {
    position: 'absolute',
    width: PARTICLE_SIZE,
    height: PARTICLE_SIZE,
    borderRadius: RADIUS.pill,
  },
});
