import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ConfirmDialog } from '../../components/ConfirmDialog';
import { TypingIndicator } from '../../components/TypingIndicator';
import { SCREEN_GUTTER, SPACING } from '../../design/tokens';
import type { ThreadItem } from '../../domain/chatThread';
import { useSheetState } from '../../hooks/useSheetState';
import { ThreadRow } from './ThreadRow';
import type { MessageDelivery } from './useMessageDelivery';

// As a fraction of the list's height: closer to the end than this, the list follows new messages.
const AUTOSCROLL_THRESHOLD = 0.25;

interface MessageListProps {
  items: ThreadItem[];
  delivery: MessageDelivery;
  isTyping: boolean;
  onLoadEarlier: () => void;
}

export function MessageList({ items, delivery, isTyping, onLoadEarlier }: MessageListProps) {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isAnimated = !useReducedMotion();
  const discardPrompt = useSheetState<ThreadItem>();
  const lastItemId = items.at(-1)?.id;

  // The member may send or retry from far up the thread.
  useEffect(() => {
    if (isTyping) listRef.current?.scrollToEnd({ animated: isAnimated });
  }, [isTyping, lastItemId, isAnimated]);

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.id}
        getItemType={(item) => item.role}
        renderItem={({ item }) => (
          <ThreadRow item={item} delivery={delivery} onDiscard={discardPrompt.openSheet} />
        )}
        ListFooterComponent={<View style={styles.footer}>{isTyping && <TypingIndicator />}</View>}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
          animateAutoScrollToBottom: isAnimated,
        }}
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
