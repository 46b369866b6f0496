import type { Row } from '../../api/types';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { formatDayAndMonth } from '../../domain/dateFormat';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useDeviceState';
import { usePreviousReport } from './usePreviousReport';

/** The way to the comparison. A first report has none. */
export function ComparisonCard({ report }: { report: Row<'report'> }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const previousReport = usePreviousReport(report);
  if (!previousReport) return null;

  return (
    <Card
      variant="inset"
      gap="xs"
      hasChevron
      onPress={() => {
        navigation.navigate('ReportComparison', { reportId: report.id });
      }}
    >
      <Text variant="heading">Then and now</Text>
      <Text color="textSecondary">
        {`Read these answers beside the ones from ${formatDayAndMonth(previousReport.localDate, today)}.`}
      </Text>
    </Card>
  );
}
