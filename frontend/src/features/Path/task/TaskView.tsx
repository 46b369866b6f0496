import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { RootChip } from '../../../components/RootChip';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { useIsCompactWindow } from '../../../design/useIsCompactWindow';
import { formatRelativeDate } from '../../../domain/dateFormat';
import { isDayLocked } from '../../../domain/pathDays';
import { formatDayLabel } from '../../../domain/pathLabels';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useToday } from '../../../hooks/useDeviceState';
import type { PathDay, PathProgress } from '../usePathProgress';
import { CompletionSummary } from './CompletionSummary';
import { LockedTaskNotice } from './LockedTaskNotice';
import { TaskInstructions } from './TaskInstructions';
import { PENDING_TASK_MESSAGE, VARIANT_LABELS } from './taskLabels';
import { TaskNote } from './TaskNote';
import { TaskTiming } from './TaskTiming';
import { useTask } from './useTask';
import { VariantOptions } from './VariantOptions';

export function TaskView({ progress, day }: { progress: PathProgress; day: PathDay }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const isCompact = useIsCompactWindow();
  const task = useTask(progress, day);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const isLocked = isDayLocked(day.state);
  const isReadable = !isLocked && task.body !== null;
  const isDoable = isReadable && day.state !== 'done';
  const taskTitle = isReadable ? (VARIANT_LABELS[task.variant] ?? day.title) : null;

  function markDoneAndShowResult(): void {
    Keyboard.dismiss();
    task.markDone();
    scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <Screen
      onBack={navigation.goBack}
      headerTrailing={<RootChip root={day.root} label={formatDayLabel(day.dayNumber)} />}
      overline={day.state === 'missed' ? 'Still yours to do' : undefined}
      title={taskTitle ?? `Day ${day.dayNumber}`}
      titleVariant={isCompact ? 'title' : 'display'}
      scrollRef={scrollRef}
      footer={isDoable && <Button label="Mark done" icon={Check} onPress={markDoneAndShowResult} />}
    >
      {day.completedOn !== null && (
        <Card variant="hero">
          <CompletionSummary day={day} detail={formatRelativeDate(day.completedOn, today)} />
        </Card>
      )}
      {isLocked && <LockedTaskNotice progress={progress} day={day} />}
      {!isLocked && !isReadable && <Notice message={PENDING_TASK_MESSAGE} />}
      {isDoable && (
        <Row>
          <TaskTiming timing={task.timing} />
        </Row>
      )}
      {isReadable && <TaskInstructions task={task} day={day} />}
      {isDoable && <VariantOptions task={task} />}
      <TaskNote day={day} />
    </Screen>
  );
}
