import type { ReactElement } from 'react';

import { createStyles } from '../design/createStyles';
import { HeroTheme } from '../design/ThemeScope';
import { RADIUS, SHADOW, SPACING } from '../design/tokens';
import { Entrance } from './Entrance';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

interface ToastProps {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A transient message. The parent positions and removes it. */
export function Toast({ message, action }: ToastProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <Entrance style={styles.toast}>
      <HeroTheme>
        <Text role="status" style={styles.message}>
          {message}
        </Text>
        {action && <TextLink role="button" label={action.label} onPress={action.onPress} />}
      </HeroTheme>
    </Entrance>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.hero,
    boxShadow: SHADOW.raised,
  },
  message: { flex: 1, paddingVertical: SPACING.md },
}));
