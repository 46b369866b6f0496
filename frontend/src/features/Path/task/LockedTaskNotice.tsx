import { Notice } from '../../../components/Notice';
import { getDayDate } from '../../../domain/pathDays';
import { formatOpeningDate } from '../../../domain/pathLabels';
import { useToday } from '../../../hooks/useDeviceState';
import { useOpenDay } from '../useOpenDay';
import type { PathDay, PathProgress } from '../usePathProgress';

/** Stands in for the instructions of a locked day that the member opened for its note. */
export function LockedTaskNotice({ progress, day }: { progress: PathProgress; day: PathDay }) {
  const today = useToday();
  const openDay = useOpenDay(progress);

  if (day.state === 'lockedByDate') {
    const openingDate = getDayDate(progress.path.startDate, day.dayNumber);
    return <Notice message={`Opens ${formatOpeningDate(openingDate, today)}`} />;
  }
  return (
    <Notice
      message="This task needs a subscription. Your note is yours to keep."
      actionLabel="See plans"
      onAction={() => {
        openDay(day);
      }}
    />
  );
}
