import { createContext, type PropsWithChildren, type ReactElement } from 'react';

import type { ThemeScopeName } from './themes';

export const ThemeScopeContext = createContext<ThemeScopeName>('base');

type ThemeScopeProps = PropsWithChildren<{ name: ThemeScopeName }>;

/** Select the colors that contrast with the background `name`. Draws nothing itself. */
export function ThemeScope({ name, children }: ThemeScopeProps): ReactElement {
  return <ThemeScopeContext value={name}>{children}</ThemeScopeContext>;
}

/** Give content on the `hero` color the dark palette in both color schemes. */
export function HeroTheme({ children }: PropsWithChildren): ReactElement {
  return <ThemeScope name="hero">{children}</ThemeScope>;
}
