import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../design/tokens';
import { useIsCompactWindow } from '../design/useIsCompactWindow';
import { Button } from './Button';
import { Entrance } from './Entrance';
import { RootEmblem } from './RootEmblem';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the default illustration. */
  illustration?: ReactNode;
  action?: { label: string; icon?: LucideIcon; onPress: () => void };
  children?: ReactNode;
}

/** A centered message that fills the remaining height of its parent. */
export function EmptyState({
  title,
  message,
  illustration,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactWindow();

  return (
    <Entrance style={styles.container}>
      {illustration ?? <RootEmblem size={isCompact ? 120 : 192} />}
      <Stack gap="sm" style={styles.text}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} />}
      {children}
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  text: { maxWidth: 280 },
});
