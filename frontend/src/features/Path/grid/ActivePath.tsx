import type { Row as SyncedRow } from '../../../api/types';
import { RootChip } from '../../../components/RootChip';
import { Row } from '../../../components/Row';
import { Skeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { countDays } from '../../../domain/pathDays';
import { ROOT_SHORT_NAMES } from '../../../domain/roots';
import { type PathProgress, usePathProgress } from '../usePathProgress';
import { DayGrid } from './DayGrid';
import { DayRows } from './DayRows';
import { PathOptions } from './PathOptions';
import { ResumptionOffer } from './ResumptionOffer';

function formatSummary({ days, currentDay }: PathProgress): string {
  const doneCount = countDays(days, 'done');
  const missedCount = countDays(days, 'missed');
  if (!currentDay) return `Path complete · ${doneCount} done`;
  return missedCount > 0 ? `${doneCount} done · ${missedCount} still open` : `${doneCount} done`;
}

export function ActivePath({ path }: { path: SyncedRow<'path'> }) {
  const progress = usePathProgress(path);
  if (!progress) return <Skeleton heights={[30, 290, 80]} />;

  return (
    <>
      <Row gap="sm" justify="space-between" isWrapping>
        <RootChip root={path.focusRoot} label={ROOT_SHORT_NAMES[path.focusRoot]} />
        <Text variant="caption" color="textMuted">
          {formatSummary(progress)}
        </Text>
      </Row>
      <DayGrid progress={progress} />
      <ResumptionOffer progress={progress} />
      <DayRows progress={progress} />
      <PathOptions progress={progress} />
    </>
  );
}
