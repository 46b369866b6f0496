import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { CornerRoots } from '../../../components/CornerRoots';
import { Entrance } from '../../../components/Entrance';
import { RootChip } from '../../../components/RootChip';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../design/tokens';
import type { Root } from '../../../domain/roots';
import type { PathDay, PathProgress } from '../usePathProgress';

export interface DayCardProps {
  progress: PathProgress;
  day: PathDay;
}

type HeroCardProps = PropsWithChildren<{ root: Root; label: string }>;

export function HeroCard({ root, label, children }: HeroCardProps) {
  return (
    <Entrance>
      <Card variant="hero" gap="md">
        <CornerRoots focusRoot={root} />
        <RootChip root={root} label={label} />
        {children}
      </Card>
    </Entrance>
  );
}

export function HeroMessage({ title, message }: { title: string; message: string }) {
  return (
    <Stack gap="sm" style={styles.message}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: SPACING.xs } });
