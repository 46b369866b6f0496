import type { TextStyle } from 'react-native';

import type { FONT_ASSETS } from './fonts';

export const FONT_FAMILY = {
  sans: 'Figtree_400Regular',
  sansSemiBold: 'Figtree_600SemiBold',
  serif: 'Newsreader_400Regular',
  serifItalic: 'Newsreader_400Regular_Italic',
  serifMedium: 'Newsreader_500Medium',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  display: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 34, lineHeight: 38 },
  displayItalic: { fontFamily: FONT_FAMILY.serifItalic, fontSize: 34, lineHeight: 38 },
  title: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 26, lineHeight: 31 },
  heading: { fontFamily: FONT_FAMILY.serifMedium, fontSize: 20, lineHeight: 26 },
  reading: { fontFamily: FONT_FAMILY.serif, fontSize: 19, lineHeight: 29 },
  quote: { fontFamily: FONT_FAMILY.serifItalic, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.sans, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY.sansSemiBold, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: FONT_FAMILY.sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.sansSemiBold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: FONT_FAMILY.sansSemiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

const MAX_FONT_SIZE = 46;

/** Return the font scale limit that keeps a long word of `variant` within a 320-point screen. */
export function getMaxFontScale(variant: TextVariant): number {
  return MAX_FONT_SIZE / TEXT_STYLES[variant].fontSize;
}
