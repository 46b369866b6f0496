import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADIUS, SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'control', content: 'text' },
  quiet: { fill: null, content: 'accent' },
  destructive: { fill: 'error', content: 'onAccent' },
} as const;

const DISABLED_COLORS = { fill: 'control', content: 'textMuted' } as const;

interface ButtonProps extends Pick<TouchableProps, 'aria-label' | 'accessibilityHint' | 'style'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isCompact?: boolean;
  /** Take the remaining width of a row. */
  isFlexible?: boolean;
  /** Show a spinner and ignore presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  isCompact = false,
  isFlexible = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...accessibilityProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => {
        onPress();
      }}
      style={[
        styles.button,
        fill && variant !== 'quiet' && { backgroundColor: colors[fill] },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        style,
      ]}
      {...accessibilityProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[content]} />}
      {icon && !isLoading && <Icon icon={icon} color={content} size={18} strokeWidth={2} />}
      <Text variant="label" color={content} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} color={content} size={18} strokeWidth={2} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.field,
  },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
