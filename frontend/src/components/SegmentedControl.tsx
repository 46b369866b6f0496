import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createStyles } from '../design/createStyles';
import { useTransitionValue } from '../design/motion';
import { RADIUS, SHADOW, SPACING } from '../design/tokens';
import type { ChoiceOption } from './ChoiceChips';
import { TAB_ROLE } from './tabRole';
import { Text } from './Text';
import { toPercentage } from './toPercentage';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
// Three labels fit a 320-point screen up to this scale.
const MAX_LABEL_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value> {
  /** The accessible name of the tab list. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex((option) => option.value === value);
  const offsetPercent = useTransitionValue(selectedIndex * segmentPercent);
  const indicatorStyle = useAnimatedStyle(() => ({ left: toPercentage(offsetPercent.get()) }));

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      <Animated.View
        style={[styles.indicatorFrame, { width: toPercentage(segmentPercent) }, indicatorStyle]}
      >
        <View style={styles.indicator} />
      </Animated.View>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role={TAB_ROLE}
          aria-selected={option.value === value}
          onPress={() => {
            onChange(option.value);
          }}
          style={styles.segment}
        >
          <Text
            variant="label"
            color={option.value === value ? 'text' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADIUS.field,
    backgroundColor: isDark ? colors.surface : colors.inset,
  },
  indicatorFrame: { position: 'absolute', top: 0, bottom: 0, padding: TRACK_PADDING },
  indicator: {
    flex: 1,
    borderRadius: RADIUS.field - TRACK_PADDING,
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: SHADOW.control,
  },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
}));
