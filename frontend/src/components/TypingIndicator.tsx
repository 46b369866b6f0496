import type { ReactElement } from 'react';

import { createStyles } from '../design/createStyles';
import { RADIUS, SPACING } from '../design/tokens';
import { Pulse } from './Pulse';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

const DOT_DELAYS_MS = [0, 200, 400];

export function TypingIndicator({ label = 'Wren is writing' }: { label?: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(label);

  return (
    <Row accessible role="progressbar" aria-label={label} gap="xs" style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Pulse key={delayMs} minOpacity={0.25} delayMs={delayMs} style={styles.dot} />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
