import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '../design/tokens';
import { useTheme } from '../design/useTheme';
import { Stack } from './Stack';

interface ScreenFooterProps {
  backgroundColor: string;
  bottomInset: number;
  hasDivider?: boolean;
  children: ReactNode;
}

export function ScreenFooter({
  backgroundColor,
  bottomInset,
  hasDivider = false,
  children,
}: ScreenFooterProps): ReactElement {
  const { colors } = useTheme();
  const borderTopColor = hasDivider ? colors.border : backgroundColor;

  return (
    <Stack
      gap="sm"
      style={[
        styles.footer,
        { backgroundColor, borderTopColor, paddingBottom: bottomInset + SPACING.md },
      ]}
    >
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_GUTTER, paddingTop: SPACING.md, borderTopWidth: 1 },
});
