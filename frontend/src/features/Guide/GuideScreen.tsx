import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { Stack } from '../../components/Stack';
import { SCREEN_GUTTER } from '../../design/tokens';
import { isUnanswered } from '../../domain/chatThread';
import { useIsOnline } from '../../hooks/useDeviceState';
import { Composer } from './Composer';
import { GuideHeader } from './GuideHeader';
import { MessageList } from './MessageList';
import { StarterQuestions } from './StarterQuestions';
import { useMessageDelivery } from './useMessageDelivery';
import { useReplyAnnouncement } from './useReplyAnnouncement';
import { useThread } from './useThread';

export function GuideScreen() {
  const { items, isAwaitingReply, loadEarlier } = useThread();
  const delivery = useMessageDelivery(items?.at(-1));
  const isOnline = useIsOnline();
  const isSending =
    items?.some((item) => isUnanswered(item) && delivery.attempts[item.id]?.status === 'sending') ??
    false;
  useReplyAnnouncement(items);

  return (
    <Screen header={<GuideHeader />} isScrollable={false} isPadded={false} gap="none">
      <Stack isFlexible>
        {items === undefined && (
          <View style={styles.skeleton}>
            <Skeleton heights={[48, 140, 48]} />
          </View>
        )}
        {items?.length === 0 && (
          <StarterQuestions onSelect={(question) => void delivery.sendMessage(question)} />
        )}
        {items && items.length > 0 && (
          <MessageList
            items={items}
            delivery={delivery}
            isTyping={isOnline && (isSending || isAwaitingReply)}
            onLoadEarlier={loadEarlier}
          />
        )}
      </Stack>
      <Composer isQuotaShown={!items?.at(-1)?.safetyFlag} onSend={delivery.sendMessage} />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { padding: SCREEN_GUTTER } });
