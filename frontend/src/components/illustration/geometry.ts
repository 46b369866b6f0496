import type { Root } from '../../domain/roots';

/** The drawing area, in illustration units. The origin is the base of the stem. */
export const CANVAS = { width: 360, heightAboveOrigin: 100, heightBelowOrigin: 196 } as const;

export const ROOT_TIPS: Record<Root, { x: number; y: number }> = {
  self_direction: { x: -156, y: 90 },
  connection: { x: -104, y: 145 },
  financial_clarity: { x: -33, y: 174 },
  growth_skill: { x: 42, y: 172 },
  purpose: { x: 110, y: 138 },
  body_energy: { x: 157, y: 81 },
};

/** Return the scale of a root about the origin: 0.56 at `level` 1, and 1 at `level` 5. */
export function getLevelScale(level: number): number {
  return 0.45 + 0.11 * level;
}

export function formatViewBox(x: number, y: number, width: number, height: number): string {
  return [x, y, width, height].join(' ');
}

export function formatScale(scale: number): string {
  return `scale(${String(scale)})`;
}
