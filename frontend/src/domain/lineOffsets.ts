import { type Root, type RootLevels, ROOTS } from './roots';

/** In line widths, nearest to the true level first; one for each root. */
const OFFSETS = [0, -1, 1, -2, 2, -3];

export interface OffsetLine {
  root: Root;
  offset: number;
}

/**
 * Gives each root the smallest vertical offset that no line sharing one of its points has.
 * highlightedRoot is first in the result, and is always drawn at its true level.
 */
export function assignLineOffsets(history: RootLevels[], highlightedRoot: Root): OffsetLine[] {
  const lines: OffsetLine[] = [{ root: highlightedRoot, offset: 0 }];
  for (const root of ROOTS.filter((candidate) => candidate !== highlightedRoot)) {
    const usedOffsets = lines
      .filter((line) => history.some((levels) => levels[line.root] === levels[root]))
      .map((line) => line.offset);
    lines.push({ root, offset: OFFSETS.find((offset) => !usedOffsets.includes(offset)) ?? 0 });
  }
  return lines;
}
