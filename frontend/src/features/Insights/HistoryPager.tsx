import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatDate } from '../../domain/dateFormat';
import type { RootHistory } from './useRootHistory';

export function HistoryPager({ history }: { history: RootHistory }) {
  const { points, hasEarlier, hasLater, showEarlier, showLater } = history;
  const [firstPoint] = points;
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint || (!hasEarlier && !hasLater)) return null;

  return (
    <Row gap="sm" justify="space-between">
      <IconButton
        icon={ChevronLeft}
        label="Earlier"
        isDisabled={!hasEarlier}
        onPress={showEarlier}
      />
      <Text variant="captionStrong" color="textSecondary" align="center">
        {formatDate(firstPoint.date, 'd MMM')} – {formatDate(lastPoint.date, 'd MMM yyyy')}
      </Text>
      <IconButton icon={ChevronRight} label="Later" isDisabled={!hasLater} onPress={showLater} />
    </Row>
  );
}
