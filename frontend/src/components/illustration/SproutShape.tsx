import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '../../design/useTheme';
import { formatScale } from './geometry';

/** The SVG group of the stem and leaves, scaled about the origin. */
export function SproutShape({ scale }: { scale: number }): ReactElement {
  const { leaf, smallLeaf, vein } = useTheme().illustrationColors;

  return (
    <G transform={formatScale(scale)} fill="none" strokeLinecap="round">
      <Path d="M0 2C1-14-2-26 1-44" stroke={leaf} strokeWidth={3.4} />
      <Path d="M1-42C2-62 18-72 38-70C38-50 22-38 1-42Z" fill={leaf} />
      <Path d="M0-28C-4-44-18-50-33-47C-31-31-16-24 0-28Z" fill={smallLeaf} />
      <Path d="M3-44L26-61M-2-29L-22-41" stroke={vein} strokeOpacity={0.45} />
    </G>
  );
}
