import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../design/useTheme';
import type { Root } from '../../domain/roots';
import { formatScale } from './geometry';
import { ROOT_PATHS } from './rootPaths';

interface RootShapeProps {
  root: Root;
  scale?: number;
  opacity?: number;
}

/** The SVG group of one root, scaled about the origin. */
export function RootShape({ root, scale = 1, opacity = 1 }: RootShapeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <G
      transform={formatScale(scale)}
      opacity={opacity}
      fill="none"
      stroke={colors[root]}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      {ROOT_PATHS[root].map(([strokeWidth, pathData]) => (
        <Path key={strokeWidth} d={pathData} strokeWidth={strokeWidth} />
      ))}
    </G>
  );
}
