import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../design/tokens';
import { CheckMark } from './CheckMark';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface CheckboxProps extends Pick<TouchableProps, 'accessibilityHint' | 'style'> {
  label: string;
  /** Draw only the circle, in a 44-point target named `label`. */
  isLabelHidden?: boolean;
  subtitle?: string;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isLabelHidden = false,
  subtitle,
  trailing,
  isChecked,
  onChange,
  style,
  ...accessibilityProps
}: CheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      onPress={() => {
        onChange(!isChecked);
      }}
      style={[isLabelHidden ? styles.markOnly : styles.row, style]}
      {...accessibilityProps}
    >
      <CheckMark isChecked={isChecked} />
      {!isLabelHidden && (
        <Stack gap="none" isFlexible>
          <Text>{label}</Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      )}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  markOnly: { alignItems: 'center', justifyContent: 'center' },
});
