import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  isWrapping?: boolean;
}

export function Row({
  align = 'center',
  isWrapping = false,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Stack
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
