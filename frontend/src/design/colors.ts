import type { Root } from '../domain/roots';

const LIGHT_ROOT_COLORS: Record<Root, string> = {
  self_direction: '#85600F',
  connection: '#A64352',
  financial_clarity: '#1D6E6A',
  growth_skill: '#4F6D26',
  purpose: '#7450A0',
  body_energy: '#2D639C',
};

const DARK_ROOT_COLORS: Record<Root, string> = {
  self_direction: '#E7B95A',
  connection: '#F0949F',
  financial_clarity: '#6CC7BE',
  growth_skill: '#A9CB72',
  purpose: '#C3A3EA',
  body_energy: '#86B8EC',
};

export const LIGHT_COLORS = {
  background: '#FBF7F0',
  surface: '#FFFEFB',
  inset: '#F3EBDD',
  hero: '#2B2019',
  /** Fill of secondary buttons, icon buttons and tiles. */
  control: '#F3EBDD',
  border: '#E5DBC9',
  inputBorder: '#8C7F6D',
  text: '#29231C',
  textSecondary: '#5C5145',
  textMuted: '#6E6254',
  accent: '#9F4C24',
  /** Foreground on a fill of accent, error or a root color. */
  onAccent: '#FFFFFF',
  error: '#A8321F',
  scrim: '#1915127A',
  sky: '#F4E4C8',
  ...LIGHT_ROOT_COLORS,
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  background: '#191512',
  surface: '#241E19',
  inset: '#120F0C',
  hero: '#33261D',
  control: '#2E2620',
  border: '#382F26',
  inputBorder: '#80725F',
  text: '#F4EDE1',
  textSecondary: '#D0C2B0',
  textMuted: '#AB9B85',
  accent: '#E8935F',
  onAccent: '#191512',
  error: '#F2917F',
  scrim: '#00000094',
  sky: '#120F0C',
  ...DARK_ROOT_COLORS,
};

export const LIGHT_ILLUSTRATION_COLORS = {
  sunHalo: '#F4E4C8',
  sun: '#F0D5A8',
  leaf: '#4F6D26',
  smallLeaf: '#7C9A45',
  vein: '#FBF7F0',
};

export type IllustrationColors = typeof LIGHT_ILLUSTRATION_COLORS;

export const DARK_ILLUSTRATION_COLORS: IllustrationColors = {
  sunHalo: '#251C14',
  sun: '#4D361C',
  leaf: '#A9CB72',
  smallLeaf: '#7C9A45',
  vein: '#FBF7F0',
};
