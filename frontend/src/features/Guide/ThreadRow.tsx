import { StyleSheet } from 'react-native';

import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import type { ThreadItem } from '../../domain/chatThread';
import { formatRelativeDate } from '../../domain/dateFormat';
import { useToday } from '../../hooks/useDeviceState';
import { GuideReply } from './GuideReply';
import { MemberMessage } from './MemberMessage';
import type { MessageDelivery } from './useMessageDelivery';

interface ThreadRowProps {
  item: ThreadItem;
  delivery: MessageDelivery;
  onDiscard: (item: ThreadItem) => void;
}

export function ThreadRow({ item, delivery, onDiscard }: ThreadRowProps) {
  const today = useToday();

  return (
    <Stack gap="lg" style={styles.row}>
      {item.separatorDate && (
        <Text role="heading" variant="caption" color="textMuted" align="center">
          {formatRelativeDate(item.separatorDate, today)}
        </Text>
      )}
      {item.role === 'guide' ? (
        <GuideReply message={item} />
      ) : (
        <MemberMessage
          message={item}
          attempt={delivery.attempts[item.id]}
          onRetry={() => {
            delivery.retryMessage(item);
          }}
          onDiscard={() => {
            onDiscard(item);
          }}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: SPACING.sm },
});
