import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { StyleSheet } from 'react-native';

import type { ColorToken } from '../design/colors';
import { getMaxFontScale, TEXT_STYLES, type TextVariant } from '../design/typography';
import { useTheme } from '../design/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[styles.text, TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

// flexShrink makes text wrap inside a row instead of overflowing it.
const styles = StyleSheet.create({ text: { flexShrink: 1 } });
