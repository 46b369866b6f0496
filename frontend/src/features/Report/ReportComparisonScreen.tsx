import { useState } from 'react';

import type { Row } from '../../api/types';
import { Screen } from '../../components/Screen';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useRow } from '../../hooks/useRows';
import { ReportFallback } from './ReportFallback';
import { RootComparison } from './RootComparison';
import { RootPicker } from './RootPicker';
import { usePreviousReport } from './usePreviousReport';

export function ReportComparisonScreen() {
  const { reportId } = useRouteParams<'ReportComparison'>();
  const report = useRow('report', reportId);
  const previousReport = usePreviousReport(report);

  if (!report || !previousReport) {
    return <ReportFallback isLoading={report !== null && previousReport !== null} />;
  }
  return <ComparisonView report={report} previousReport={previousReport} />;
}

interface ComparisonViewProps {
  report: Row<'report'>;
  previousReport: Row<'report'>;
}

function ComparisonView({ report, previousReport }: ComparisonViewProps) {
  const navigation = useAppNavigation();
  // The previous focus root is the one that the member has been practising.
  const [selectedRoot, setSelectedRoot] = useState(previousReport.focusRoot);

  return (
    <Screen onBack={navigation.goBack} overline="In your own words" title="Then and now">
      <RootPicker selectedRoot={selectedRoot} onSelect={setSelectedRoot} />
      <RootComparison root={selectedRoot} report={report} previousReport={previousReport} />
    </Screen>
  );
}
