import type { Row } from '../../api/types';
import { useRows } from '../../hooks/useRows';

/** The report before report; null when it is the first; undefined until both have loaded. */
export function usePreviousReport(
  report: Row<'report'> | null | undefined,
): Row<'report'> | null | undefined {
  const filter = report ? { to: report.createdAt, isDescending: true, limit: 2 } : null;
  return useRows('report', filter, (rows) => rows.find(({ id }) => id !== report?.id) ?? null);
}
