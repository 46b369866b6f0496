import { Notice } from '../../components/Notice';
import { countDaysBetween } from '../../domain/calendarDate';
import { PATH_DAY_COUNT } from '../../domain/pathDays';
import { useToday } from '../../hooks/useDeviceState';
import { useLatestRow } from '../../hooks/useRows';

/** Renders only while a path is running; a finished path has nothing left to replace. */
export function PathReplacementNotice() {
  const path = useLatestRow('path', 'active');
  const today = useToday();

  if (!path || countDaysBetween(path.startDate, today) >= PATH_DAY_COUNT) return null;
  return <Notice message="A new report will replace your current 30-day path." />;
}
