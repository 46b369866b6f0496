import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { PathDay } from '../usePathProgress';
import { CompletionBadge } from './CompletionBadge';
import { DifficultyRating } from './DifficultyRating';

export function CompletionSummary({ day, detail }: { day: PathDay; detail: string | null }) {
  return (
    <Stack gap="lg">
      <Row>
        <CompletionBadge root={day.root} />
        <Stack gap="none" isFlexible>
          <Text variant="title" role="heading">
            {`Day ${day.dayNumber} is done`}
          </Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Stack>
      </Row>
      <DifficultyRating day={day} />
    </Stack>
  );
}
