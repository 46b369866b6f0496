import ChartLine from 'lucide-react-native/icons/chart-line';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { ChartKey } from './ChartKey';
import { HistoryPager } from './HistoryPager';
import { RootChart } from './RootChart';
import { RootLegend } from './RootLegend';
import { RootLevelList } from './RootLevelList';
import { RootTable } from './RootTable';
import type { RootHistory } from './useRootHistory';

function ChartView({ history }: { history: RootHistory }) {
  const { points, highlightedRoot, highlightRoot } = history;

  return (
    <>
      <RootChart points={points} highlightedRoot={highlightedRoot} />
      {points.length > 1 && <ChartKey root={highlightedRoot} />}
      <HistoryPager history={history} />
      <RootLegend highlightedRoot={highlightedRoot} onSelect={highlightRoot} />
    </>
  );
}

function TableView({ history }: { history: RootHistory }) {
  const { points, highlightedRoot, highlightRoot } = history;
  const onlyPoint = points.length === 1 ? points[0] : undefined;
  if (onlyPoint) return <RootLevelList levels={onlyPoint.levels} />;

  return (
    <>
      <RootLegend highlightedRoot={highlightedRoot} onSelect={highlightRoot} />
      <RootTable points={points} root={highlightedRoot} />
      <HistoryPager history={history} />
    </>
  );
}

export function RootHistoryCard({ history }: { history: RootHistory }) {
  const [isTable, setIsTable] = useState(false);

  return (
    <Card style={styles.card}>
      <SectionHeader
        title="Your six roots"
        action={
          <IconButton
            icon={isTable ? ChartLine : Table2}
            label={isTable ? 'Show as chart' : 'Show as table'}
            variant="quiet"
            onPress={() => {
              setIsTable(!isTable);
            }}
          />
        }
      />
      <Entrance key={String(isTable)}>
        <Stack gap="sm">
          {isTable ? <TableView history={history} /> : <ChartView history={history} />}
        </Stack>
      </Entrance>
      <Text variant="caption" color="textMuted">
        Assessments set your levels. Five tasks in one root lift it a step in that week&apos;s
        letter.
      </Text>
    </Card>
  );
}

// The header's 44-point button supplies the rest of the top padding.
const styles = StyleSheet.create({ card: { paddingTop: SPACING.sm } });
