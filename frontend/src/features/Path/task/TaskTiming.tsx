import Clock from 'lucide-react-native/icons/clock';

import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

export function TaskTiming({ timing }: { timing: string }) {
  return (
    <Row gap="sm" isFlexible>
      <Icon icon={Clock} color="textMuted" size={15} />
      <Text variant="caption" color="textMuted">
        {timing}
      </Text>
    </Row>
  );
}
