import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { SPACING } from '../design/tokens';

// Bottom padding that is out of view hides no content.
const OVERFLOW_TOLERANCE = SPACING.lg;

interface Overflow {
  isOverflowing: boolean;
  measurementProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Tracks whether the content of the scroll view that gets measurementProps is taller than it. */
export function useOverflow(): Overflow {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  return {
    isOverflowing: contentHeight > viewportHeight + OVERFLOW_TOLERANCE,
    measurementProps: {
      onLayout: (event) => {
        setViewportHeight(event.nativeEvent.layout.height);
      },
      onContentSizeChange: (_width, height) => {
        setContentHeight(height);
      },
    },
  };
}
