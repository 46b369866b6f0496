import type { Row } from '../../api/types';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useRow } from '../../hooks/useRows';
import { PendingScreen } from './PendingScreen';
import { ReviewView } from './review/ReviewView';
import { usePathProgress } from './usePathProgress';

function PathReview({ path }: { path: Row<'path'> }) {
  const progress = usePathProgress(path);
  return progress ? <ReviewView progress={progress} /> : <PendingScreen />;
}

export function PathReviewScreen() {
  const { pathId } = useRouteParams<'PathReview'>();
  const path = useRow('path', pathId);
  return path ? <PathReview path={path} /> : <PendingScreen isMissing={path === null} />;
}
