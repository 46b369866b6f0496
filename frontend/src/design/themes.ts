import {
  DARK_COLORS,
  DARK_ILLUSTRATION_COLORS,
  LIGHT_COLORS,
  LIGHT_ILLUSTRATION_COLORS,
  type Colors,
  type IllustrationColors,
} from './colors';

export interface Theme {
  /** Whether the system color scheme is dark, in every scope. */
  isDark: boolean;
  colors: Colors;
  illustrationColors: IllustrationColors;
}

/** The kind of background that content is drawn on. */
export type ThemeScopeName = 'base' | 'inset' | 'hero';

const HERO_COLORS: Colors = { ...DARK_COLORS, control: '#453830', border: '#4D3F34' };

function createScopedThemes(base: Theme): Record<ThemeScopeName, Theme> {
  const { surface, hero } = base.colors;
  return {
    base,
    inset: { ...base, colors: { ...base.colors, control: surface } },
    hero: { ...base, colors: { ...HERO_COLORS, hero } },
  };
}

export const LIGHT_THEMES = createScopedThemes({
  isDark: false,
  colors: LIGHT_COLORS,
  illustrationColors: LIGHT_ILLUSTRATION_COLORS,
});

export const DARK_THEMES = createScopedThemes({
  isDark: true,
  colors: DARK_COLORS,
  illustrationColors: DARK_ILLUSTRATION_COLORS,
});
