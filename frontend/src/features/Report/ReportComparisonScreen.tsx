import { useState } from 'react';

import type { Row as DataRow } from '../../api/types';
import { RootChip } from '../../components/RootChip';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../design/tokens';
import { ROOT_SHORT_NAMES, ROOTS } from '../../domain/roots';
import { useAppNavigation, useRouteParams } from '../../hooks/useAppNavigation';
import { useRow } from '../../hooks/useRows';
import { ReportFallback } from './ReportFallback';
import { RootComparison } from './RootComparison';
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
  report: DataRow<'report'>;
  previousReport: DataRow<'report'>;
}

function ComparisonView({ report, previousReport }: ComparisonViewProps) {
  const navigation = useAppNavigation();
  // The previous focus root is the one that the member has been practising.
  const [selectedRoot, setSelectedRoot] = useState(previousReport.focusRoot);

  return (
    <Screen onBack={navigation.goBack} overline="In your own words" title="Then and now">
      <Row
        role="radiogroup"
        aria-label="Root"
        gap="none"
        isWrapping
        style={{ columnGap: SPACING.xs }}
      >
        {ROOTS.map((root) => (
          <RootChip
            key={root}
            root={root}
            label={ROOT_SHORT_NAMES[root]}
            role="radio"
            aria-checked={root === selectedRoot}
            isSelected={root === selectedRoot}
            onPress={() => {
              setSelectedRoot(root);
            }}
          />
        ))}
      </Row>
      <RootComparison root={selectedRoot} report={report} previousReport={previousReport} />
    </Screen>
  );
}
