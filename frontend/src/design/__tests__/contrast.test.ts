import { ROOTS } from '../../domain/roots';
import type { ColorToken } from '../colors';
import { DARK_THEMES, LIGHT_THEMES } from '../themes';
import { getTintColor } from '../tint';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;
const FILL_TOKENS: ColorToken[] = ['accent', 'error', ...ROOTS];
const TEXT_TOKENS: ColorToken[] = ['text', 'textSecondary', 'textMuted', ...FILL_TOKENS];
const BACKGROUND_TOKENS: ColorToken[] = ['background', 'surface', 'inset', 'control'];

function getLinearChannel(color: string, offset: number): number {
  const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  return (
    0.2126 * getLinearChannel(color, 1) +
    0.7152 * getLinearChannel(color, 3) +
    0.0722 * getLinearChannel(color, 5)
  );
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEMES],
  ['dark', DARK_THEMES],
])('%s theme', (_schemeName, { base: { colors }, hero: { colors: heroColors } }) => {
  describe.each(BACKGROUND_TOKENS)('on %s', (background) => {
    test.each(TEXT_TOKENS)('%s has text contrast', (token) => {
      expect(getContrast(colors[token], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });

    test('inputBorder has border contrast', () => {
      expect(getContrast(colors.inputBorder, colors[background])).toBeGreaterThanOrEqual(
        MIN_BORDER_CONTRAST,
      );
    });
  });

  test.each(TEXT_TOKENS)('%s has text contrast in the hero scope', (token) => {
    expect(getContrast(heroColors[token], heroColors.hero)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(FILL_TOKENS)('onAccent has text contrast on %s', (token) => {
    expect(getContrast(colors.onAccent, colors[token])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(FILL_TOKENS)('%s has text contrast on its own tint', (token) => {
    expect(getContrast(colors[token], getTintColor(colors, token))).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
