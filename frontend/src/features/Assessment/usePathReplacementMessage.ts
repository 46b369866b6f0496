import { getCurrentDayNumber, PATH_DAY_COUNT } from '../../domain/pathDays';
import { useToday } from '../../hooks/useDeviceState';
import { useLatestRow } from '../../hooks/useRows';

/** Null unless a path is running; a finished path has nothing left to replace. */
export function usePathReplacementMessage(): string | null {
  const path = useLatestRow('path', 'active');
  const today = useToday();
  const isPathRunning = path && getCurrentDayNumber(path.startDate, today) <= PATH_DAY_COUNT;
  return isPathRunning ? 'A new report will replace your current path.' : null;
}
