import ChartLine from 'lucide-react-native/icons/chart-line';
import Table2 from 'lucide-react-native/icons/table-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Entrance } from '../../components/Entrance';
import { IconButton } from '../../components/IconButton';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { ChartKey } from './ChartKey';
import { HistoryPager } from './HistoryPager';
import { RootChart } from './RootChart';
import { RootLegend } from './RootLegend';
import { RootLevelList } from './RootLevelList';
import { RootTable } from './RootTable';
import type { RootHistory } from './useRootHistory';

export function RootHistoryCard({ history }: { history: RootHistory }) {
  const { points, highlightedRoot, highlightRoot } = history;
  const [isTable, setIsTable] = useState(false);
  const onlyPoint = points.length === 1 ? points[0] : undefined;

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
        {!isTable && <RootChart points={points} highlightedRoot={highlightedRoot} />}
        {isTable && onlyPoint && <RootLevelList levels={onlyPoint.levels} />}
        {isTable && !onlyPoint && <RootTable points={points} root={highlightedRoot} />}
      </Entrance>
      {!isTable && !onlyPoint && <ChartKey root={highlightedRoot} />}
      <HistoryPager history={history} />
      {!(isTable && onlyPoint) && (
        <RootLegend highlightedRoot={highlightedRoot} onSelect={highlightRoot} />
      )}
      <Text variant="caption" color="textMuted">
        Assessments set your levels. Five tasks in one root lift it a step in that week&apos;s
        letter.
      </Text>
    </Card>
  );
}

// The header's 44-point button supplies the rest of the top padding.
const styles = StyleSheet.create({ card: { paddingTop: SPACING.sm } });
