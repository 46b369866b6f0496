import History from 'lucide-react-native/icons/history';
import type { PropsWithChildren } from 'react';

import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { Icon } from '../../components/Icon';
import { ReportThisLink } from '../../components/ReportThisLink';
import { RootChip } from '../../components/RootChip';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TypingIndicator } from '../../components/TypingIndicator';
import { WrenAvatar } from '../../components/WrenAvatar';
import type { Reflection } from '../../domain/journal';
import type { Root } from '../../domain/roots';

function WrenCard({ root, children }: PropsWithChildren<{ root?: Root | null }>) {
  return (
    <Entrance>
      <Card gap="md">
        <Row gap="sm" justify="space-between" isWrapping>
          <Row gap="sm">
            <WrenAvatar size={32} />
            <Text variant="label">Wren</Text>
            <Text variant="caption" color="textMuted">
              AI
            </Text>
          </Row>
          {root && <RootChip root={root} />}
        </Row>
        {children}
      </Card>
    </Entrance>
  );
}

export function PendingReflectionCard({ isOnline }: { isOnline: boolean }) {
  return (
    <WrenCard>
      {isOnline ? (
        <TypingIndicator />
      ) : (
        <Text color="textSecondary">The reflection will be here when you are back online.</Text>
      )}
    </WrenCard>
  );
}

interface ReflectionCardProps {
  reflection: Reflection;
  onReport: () => void;
}

export function ReflectionCard({ reflection, onReport }: ReflectionCardProps) {
  return (
    <WrenCard root={reflection.root}>
      {reflection.isOutdated && (
        <Row gap="xs">
          <Icon icon={History} color="textMuted" size={14} />
          <Text variant="caption" color="textMuted">
            Written for an earlier version
          </Text>
        </Row>
      )}
      <Stack gap="none">
        <Text variant="reading" selectable>
          {reflection.text}
        </Text>
        <ReportThisLink onPress={onReport} />
      </Stack>
    </WrenCard>
  );
}
