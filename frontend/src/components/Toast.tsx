import type { ReactElement } from 'react';

import { createStyles } from '../design/createStyles';
import { HeroTheme } from '../design/ThemeScope';
import { RADIUS, SHADOW, SPACING } from '../design/tokens';
import { Entrance } from './Entrance';
import { Text } from './Text';

/** A transient message. The parent positions, announces and removes it. */
export function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();

  return (
    <Entrance style={styles.toast}>
      <HeroTheme>
        <Text role="status">{message}</Text>
      </HeroTheme>
    </Entrance>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
    backgroundColor: colors.hero,
    boxShadow: SHADOW.raised,
  },
}));
