import { useRouteParams } from '../../hooks/useAppNavigation';
import { useRow } from '../../hooks/useRows';
import { useMarkReportRead } from '../../hooks/useUnreadReport';
import { ReportFallback } from './ReportFallback';
import { ReportView } from './ReportView';

export function ReportScreen() {
  const { reportId } = useRouteParams<'Report'>();
  const report = useRow('report', reportId);
  useMarkReportRead(reportId);

  if (!report) return <ReportFallback isLoading={report === undefined} />;
  return <ReportView report={report} />;
}
