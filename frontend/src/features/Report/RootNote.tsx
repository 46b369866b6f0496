import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import type { Row as DataRow } from '../../api/types';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { ROOT_ICONS } from '../../design/rootIcons';
import { SPACING } from '../../design/tokens';
import { useTheme } from '../../design/useTheme';
import { getLevelName, type Root, ROOT_NAMES } from '../../domain/roots';

type RootNoteProps = PropsWithChildren<{ report: DataRow<'report'>; root: Root }>;

export function RootNote({ report, root, children }: RootNoteProps) {
  const { colors } = useTheme();
  const isFocus = root === report.focusRoot;
  const levelName = getLevelName(report.rootLevels[root]);

  return (
    <Card gap="none" style={[styles.card, isFocus && { borderColor: colors[root] }]}>
      <Stack>
        <Row>
          <IconBadge
            icon={ROOT_ICONS[root]}
            color={isFocus ? 'onAccent' : root}
            backgroundColor={isFocus ? root : 'control'}
            size={40}
          />
          <Stack gap="none" isFlexible>
            <Text variant="label" role="heading">
              {ROOT_NAMES[root]}
            </Text>
            <Text variant="captionStrong" color={root}>
              {isFocus ? `${levelName} · Your focus` : levelName}
            </Text>
          </Stack>
        </Row>
        <Text variant="reading">{report.rootNotes[root]}</Text>
      </Stack>
      {children}
    </Card>
  );
}

// The correction control below the note brings its own bottom spacing.
const styles = StyleSheet.create({ card: { paddingBottom: SPACING.xs } });
