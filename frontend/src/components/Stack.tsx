import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING, type SpacingToken } from '../design/tokens';

export interface StackProps extends ViewProps {
  gap?: SpacingToken;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Take the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layoutStyle = { gap: SPACING[gap], alignItems: align, justifyContent: justify };

  return (
    <View
      style={[styles.stack, layoutStyle, isFlexible && styles.flexible, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  // maxWidth makes the text of a stack wrap inside a wrapping row.
  stack: { maxWidth: '100%' },
  flexible: { flex: 1 },
});
