import type { ReactElement } from 'react';

import { createStyles } from '../design/createStyles';
import { RADIUS } from '../design/tokens';
import { Pulse } from './Pulse';
import { Stack } from './Stack';

interface SkeletonProps {
  /** The height of each placeholder block, from top to bottom. */
  heights?: readonly number[];
  label?: string;
}

export function Skeleton({
  heights = [96, 96, 96],
  label = 'Loading',
}: SkeletonProps): ReactElement {
  const styles = useStyles();

  return (
    <Stack accessible role="progressbar" aria-label={label}>
      {heights.map((height, index) => (
        <Pulse
          key={index}
          minOpacity={0.45}
          delayMs={index * 120}
          style={[styles.block, { height }]}
        />
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  block: { borderRadius: RADIUS.card, backgroundColor: colors.control },
}));
