import Plus from 'lucide-react-native/icons/plus';

import type { Row } from '../../api/types';
import { Entrance } from '../../components/Entrance';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ReportThisLink } from '../../components/ReportThisLink';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatStepProgress } from '../../domain/goals';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSheetState } from '../../hooks/useSheetState';
import { StepProgressBar } from './StepProgressBar';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

export function StepList({ goal, steps }: { goal: Row<'goal'>; steps: Row<'goalStep'>[] }) {
  const navigation = useAppNavigation();
  const sheet = useSheetState<Row<'goalStep'>>();
  const hasSteps = steps.length > 0;
  useAnnouncement(hasSteps && goal.stepsStatus === 'ready' ? 'Your steps are ready' : null);

  return (
    <Stack>
      {hasSteps && (
        <Stack gap="sm">
          <StepProgressBar steps={steps} />
          <Text variant="caption" color="textMuted">
            {formatStepProgress(steps)}
          </Text>
        </Stack>
      )}
      <ListGroup>
        {steps.map((step) => (
          <Entrance key={step.id}>
            <StepRow
              step={step}
              onEdit={() => {
                sheet.openSheet(step);
              }}
            />
          </Entrance>
        ))}
        <ListRow title="Add a step" icon={Plus} hasChevron={false} onPress={sheet.openSheet} />
      </ListGroup>
      {hasSteps && goal.stepsStatus !== null && (
        <ReportThisLink
          onPress={() => {
            navigation.navigate('ContentReport', { entity: 'goal', entityId: goal.id });
          }}
        />
      )}
      <StepSheet
        key={sheet.openCount}
        isOpen={sheet.isOpen}
        goalId={goal.id}
        steps={steps}
        step={sheet.item}
        onClose={sheet.closeSheet}
      />
    </Stack>
  );
}
