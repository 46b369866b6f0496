import type { ComponentProps } from 'react';
import type { LineChart } from 'react-native-gifted-charts';

import type { ColorToken } from '../../design/colors';
import { assignLineOffsets } from '../../domain/lineOffsets';
import type { LevelPoint } from '../../domain/rootHistory';
import { type Root, type RootLevels, ROOTS } from '../../domain/roots';

type DataSet = NonNullable<ComponentProps<typeof LineChart>['dataSet']>[number];
type Colors = Record<ColorToken, string>;

const LEVELS_PER_OFFSET = 0.14;
const DIMMED_ALPHA = 'B3';

/** One line per root, drawn so that the highlighted one is on top. */
export function buildLineDataSets(
  points: LevelPoint[],
  highlightedRoot: Root,
  colors: Colors,
): DataSet[] {
  const history = points.map((point) => point.levels);
  const [, ...otherLines] = assignLineOffsets(history, highlightedRoot);

  const dimmedDataSets = otherLines.map(({ root, offset }) => ({
    data: points.map(({ levels, source }) => ({
      value: levels[root] + offset * LEVELS_PER_OFFSET,
      hideDataPoint: source === 'week',
    })),
    color: `${colors[root]}${DIMMED_ALPHA}`,
    thickness: 1.5,
    dataPointsColor: `${colors[root]}${DIMMED_ALPHA}`,
    dataPointsRadius: 3,
  }));
  const highlightedDataSet = {
    data: points.map(({ levels }) => ({ value: levels[highlightedRoot] })),
    color: colors[highlightedRoot],
    thickness: 3,
    dataPointsColor: colors[highlightedRoot],
    dataPointsRadius: 6,
  };
  // The library's points have no stroke, so a smaller point in the card's color makes one hollow.
  const hollowCenterDataSet = {
    data: points.map(({ levels, source }) => ({
      value: levels[highlightedRoot],
      hideDataPoint: source === 'assessment',
    })),
    color: 'transparent',
    dataPointsColor: colors.surface,
    dataPointsRadius: 4,
  };
  return [...dimmedDataSets, highlightedDataSet, hollowCenterDataSet];
}

/** A single assessment has no line to draw, so each root's point gets its own column. */
export function buildColumnDataSets(
  levels: RootLevels,
  highlightedRoot: Root,
  colors: Colors,
): DataSet[] {
  const data = ROOTS.map((root) => ({
    value: levels[root],
    dataPointColor: colors[root],
    dataPointRadius: root === highlightedRoot ? 9 : 5,
    showStrip: true,
    stripColor: colors[root],
    stripWidth: root === highlightedRoot ? 3 : 2,
    stripOpacity: root === highlightedRoot ? 1 : 0.4,
  }));
  return [{ data, color: 'transparent' }];
}
