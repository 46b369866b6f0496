import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '../design/colors';
import { getTintColor } from '../design/tint';
import { RADIUS, SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-label' | 'aria-checked'> {
  label: string;
  icon?: LucideIcon;
  color?: ColorToken;
  isSelected?: boolean;
  onPress?: () => void;
}

/** A tinted label. With `onPress` it is a control inside a 44-point target. */
export function Chip({
  label,
  icon,
  color = 'accent',
  isSelected = false,
  onPress,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onAccent' : color;
  const backgroundColor = isSelected ? colors[color] : getTintColor(colors, color);
  const pill = (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon icon={icon} color={contentColor} size={14} strokeWidth={2} />}
      <Text variant="captionStrong" color={contentColor}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return <View style={styles.container}>{pill}</View>;
  }
  return (
    <Touchable
      onPress={() => {
        onPress();
      }}
      style={styles.container}
      {...accessibilityProps}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The row keeps the pill at its content width inside a stretching parent.
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
  },
});
