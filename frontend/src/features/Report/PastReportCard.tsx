import { StyleSheet } from 'react-native';

import type { Row } from '../../api/types';
import { Card } from '../../components/Card';
import { RootChip } from '../../components/RootChip';
import { Text } from '../../components/Text';
import { SPACING } from '../../design/tokens';
import { formatDayAndMonth } from '../../domain/dateFormat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useDeviceState';

export function PastReportCard({ report, isLatest }: { report: Row<'report'>; isLatest: boolean }) {
  const navigation = useAppNavigation();
  const date = formatDayAndMonth(report.localDate, useToday());

  return (
    <Card
      hasChevron
      style={styles.card}
      onPress={() => {
        navigation.navigate('Report', { reportId: report.id });
      }}
    >
      <Text variant="overline" color={isLatest ? 'accent' : 'textMuted'}>
        {isLatest ? `Latest · ${date}` : date}
      </Text>
      <Text variant="reading" numberOfLines={3}>
        {report.keyGap}
      </Text>
      <RootChip root={report.focusRoot} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: SPACING.md } });
