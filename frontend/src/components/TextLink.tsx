import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../design/colors';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface TextLinkProps extends Pick<TouchableProps, 'aria-label' | 'style'> {
  label: string;
  onPress: () => void;
  role?: 'link' | 'button';
  variant?: 'label' | 'captionStrong' | 'caption';
  color?: ColorToken;
}

/** A text-only control. The `caption` variant is underlined, because its weight matches plain text. */
export function TextLink({
  label,
  onPress,
  role = 'link',
  variant = 'label',
  color = 'accent',
  style,
  ...accessibilityProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable
      role={role}
      onPress={() => {
        onPress();
      }}
      style={[styles.link, style]}
      {...accessibilityProps}
    >
      <Text variant={variant} color={color} style={variant === 'caption' && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { alignItems: 'center', justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
