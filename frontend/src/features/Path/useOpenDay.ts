import { getDayDate } from '../../domain/pathDays';
import { formatOpeningDate } from '../../domain/pathLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useDeviceState';
import { useToast } from '../../hooks/useToast';
import type { PathDay, PathProgress } from './usePathProgress';

/** Returns a function that opens a day's task, or explains its lock. */
export function useOpenDay({ path }: PathProgress): (day: PathDay) => void {
  const navigation = useAppNavigation();
  const today = useToday();
  const showToast = useToast();

  return ({ id, dayNumber, state }) => {
    if (state === 'lockedBySubscription') {
      navigation.navigate('Paywall', { reason: 'day', dayNumber });
    } else if (state === 'lockedByDate') {
      showToast(`Opens ${formatOpeningDate(getDayDate(path.startDate, dayNumber), today)}`);
    } else {
      navigation.navigate('TaskDetail', { taskId: id });
    }
  };
}
