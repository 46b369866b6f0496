import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TypingIndicator } from '../../components/TypingIndicator';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import type { ThreadItem } from '../../domain/chatThread';
import { useSheetState } from '../../hooks/useSheetState';
import { ThreadRow } from './ThreadRow';
import type { MessageDelivery } from './useMessageDelivery';
import { useThreadScroll } from './useThreadScroll';

interface MessageListProps {
  items: ThreadItem[];
  delivery: MessageDelivery;
  isTyping: boolean;
  onLoadEarlier: () => void;
}

export function MessageList({ items, delivery, isTyping, onLoadEarlier }: MessageListProps) {
  const scrollProps = useThreadScroll(items, isTyping);
  const discardPrompt = useSheetState<ThreadItem>();

  return (
    <>
      <FlashList
        {...scrollProps}
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.role}
        renderItem={({ item }) => (
          <ThreadRow item={item} delivery={delivery} onDiscard={discardPrompt.openSheet} />
        )}
        ListFooterComponent={<View style={styles.footer}>{isTyping && <TypingIndicator />}</View>}
        tabIndex={0}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onStartReached={onLoadEarlier}
        onStartReachedThreshold={1}
      />
      <ConfirmDialog
        isOpen={discardPrompt.isOpen}
        title="Discard this message?"
        message="It hasn't been sent, and it will be removed from this phone."
        confirmLabel="Discard message"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => {
          if (discardPrompt.item) delivery.discardMessage(discardPrompt.item.id);
          discardPrompt.closeSheet();
        }}
        onCancel={discardPrompt.closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A constant height, so that the typing indicator does not move the thread.
  footer: { height: SPACING.xxl, paddingHorizontal: SCREEN_GUTTER },
});
