import type { Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILY } from './typography';
import { useTheme } from './useTheme';

const REGULAR_FONT = { fontFamily: FONT_FAMILY.sans, fontWeight: 'normal' } as const;
const STRONG_FONT = { fontFamily: FONT_FAMILY.sansSemiBold, fontWeight: 'normal' } as const;

/** Return the `theme` prop of `NavigationContainer`. */
export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();

  return useMemo(
    () => ({
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.accent,
      },
      fonts: { regular: REGULAR_FONT, medium: STRONG_FONT, bold: STRONG_FONT, heavy: STRONG_FONT },
    }),
    [isDark, colors],
  );
}
