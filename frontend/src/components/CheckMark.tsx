import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '../design/createStyles';
import { useTransitionValue } from '../design/motion';
import { RADIUS } from '../design/tokens';
import { Icon } from './Icon';

const MARK_SIZE = 28;

/** The decorative circle of a checkbox or radio row; its fill scales in when it is checked. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactElement {
  const styles = useStyles();
  const progress = useTransitionValue(isChecked ? 1 : 0);
  const fillStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 0.7, 1], [0.4, 1.12, 1]) }],
  }));

  return (
    <View>
      <View style={styles.ring} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, fillStyle]}>
        <Icon icon={Check} color="onAccent" size={16} strokeWidth={2.8} />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.pill,
  },
  fill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
