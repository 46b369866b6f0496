import type { Row } from '../../api/types';
import { useRouteParams } from '../../hooks/useAppNavigation';
import { useRow } from '../../hooks/useRows';
import { PendingScreen } from './PendingScreen';
import { TaskView } from './task/TaskView';
import { usePathProgress } from './usePathProgress';

function PathTask({ path, taskId }: { path: Row<'path'>; taskId: string }) {
  const progress = usePathProgress(path);
  const day = progress?.days.find(({ id }) => id === taskId);
  return progress && day ? (
    <TaskView key={day.id} progress={progress} day={day} />
  ) : (
    <PendingScreen />
  );
}

export function TaskDetailScreen() {
  const { taskId } = useRouteParams<'TaskDetail'>();
  const task = useRow('dayTask', taskId);
  const path = useRow('path', task?.pathId);
  if (!path) return <PendingScreen isMissing={task === null || path === null} />;
  return <PathTask path={path} taskId={taskId} />;
}
