import type { Row } from '../../api/types';
import { Skeleton } from '../../components/Skeleton';
import { useToday } from '../../hooks/useDeviceState';
import { useLatestRow } from '../../hooks/useRows';
import { CompletedCard } from './cards/CompletedCard';
import { DoneCard } from './cards/DoneCard';
import { LockedCard } from './cards/LockedCard';
import { OpenTaskCard } from './cards/OpenTaskCard';
import { ResumptionCard } from './cards/ResumptionCard';
import { SkippedCard } from './cards/SkippedCard';
import { StartCard } from './cards/StartCard';
import { type PathProgress, usePathProgress } from './usePathProgress';
import { useResumption } from './useResumption';

const SKELETON = <Skeleton heights={[300]} />;

function CurrentDayCard({ progress }: { progress: PathProgress }) {
  const today = useToday();
  const resumption = useResumption(progress);
  const day = progress.currentDay;

  if (!day) return <CompletedCard progress={progress} />;
  if (resumption === undefined) return SKELETON;
  if (resumption && !resumption.isDeclined) {
    return <ResumptionCard progress={progress} resumption={resumption} />;
  }
  if (day.state === 'done') return <DoneCard progress={progress} day={day} />;
  if (day.state === 'lockedBySubscription') return <LockedCard progress={progress} day={day} />;
  // skippedOn can be after today following westward travel, and before it following a resumption.
  if (day.skippedOn !== null && day.skippedOn >= today) return <SkippedCard day={day} />;
  return <OpenTaskCard key={day.id} progress={progress} day={day} />;
}

function ActivePathCard({ path }: { path: Row<'path'> }) {
  const progress = usePathProgress(path);
  return progress ? <CurrentDayCard progress={progress} /> : SKELETON;
}

/** Home's hero card: the one next action on the member's path. */
export function PathCard() {
  const report = useLatestRow('report');
  const path = useLatestRow('path', 'active');

  if (path === undefined || report === undefined) return SKELETON;
  if (path) return <ActivePathCard path={path} />;
  return report && <StartCard report={report} />;
}
