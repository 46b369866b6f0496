import { useContext } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEMES, LIGHT_THEMES, type Theme } from './themes';
import { ThemeScopeContext } from './ThemeScope';

/** Return the theme of the system color scheme and the nearest `ThemeScope`. */
export function useTheme(): Theme {
  const themes = useColorScheme() === 'dark' ? DARK_THEMES : LIGHT_THEMES;
  return themes[useContext(ThemeScopeContext)];
}
