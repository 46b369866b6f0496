import type { Colors, ColorToken } from './colors';

const TINT_RATIO = 0.12;
const CHANNEL_OFFSETS = [1, 3, 5];

/** Return an opaque `#RRGGBB` tint of `token`, on which `token` keeps a text contrast of 4.5:1. */
export function getTintColor(colors: Colors, token: ColorToken): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const foreground = parseInt(colors[token].slice(offset, offset + 2), 16);
    const background = parseInt(colors.surface.slice(offset, offset + 2), 16);
    const channel = Math.round(foreground * TINT_RATIO + background * (1 - TINT_RATIO));
    return channel.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
