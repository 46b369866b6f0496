import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { getLevelName, type Root } from '../../domain/roots';

interface LevelRowProps {
  root: Root;
  level: number;
  title: string;
  subtitle?: string;
  icon: LucideIcon;
}

export function LevelRow({ root, level, title, subtitle, icon }: LevelRowProps) {
  const levelName = getLevelName(level);

  return (
    <Row
      accessible
      role="listitem"
      aria-label={[title, subtitle, levelName].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <Icon icon={icon} color={root} size={18} />
      <Stack gap="none" isFlexible>
        <Text>{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        )}
      </Stack>
      <Text variant="label" color={root}>
        {levelName}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.sm } });
