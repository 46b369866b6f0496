import { Skeleton } from '../../components/Skeleton';
import { useLatestRow } from '../../hooks/useRows';
import { ActivePath } from './grid/ActivePath';
import { EarlierPaths } from './grid/EarlierPaths';
import { NoPath } from './grid/NoPath';

export function PathSection() {
  const path = useLatestRow('path', 'active');
  if (path === undefined) return <Skeleton heights={[30, 290, 80]} />;

  return (
    <>
      {path ? <ActivePath path={path} /> : <NoPath />}
      <EarlierPaths />
    </>
  );
}
