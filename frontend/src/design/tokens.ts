export const SPACING = {
  none: 0,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;
export type SpacingToken = keyof typeof SPACING;

export const RADIUS = { field: 14, button: 16, card: 20, hero: 24, sheet: 28, pill: 999 } as const;

export const SCREEN_GUTTER = 20;
export const CONTROL_HEIGHT = 52;
export const MIN_TARGET_SIZE = 44;

export const SHADOW = {
  control: '0 1px 3px rgba(41, 35, 28, 0.14)',
  raised: '0 8px 24px rgba(41, 35, 28, 0.12)',
} as const;
