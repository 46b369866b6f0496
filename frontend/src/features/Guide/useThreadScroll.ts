import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { ThreadItem } from '../../domain/chatThread';

// As a fraction of the list's height: closer to the end than this, the list stays at the end.
const AUTOSCROLL_THRESHOLD = 0.25;

/** The list props that reveal the member's latest message, and then the start of its reply. */
export function useThreadScroll(items: ThreadItem[], isTyping: boolean) {
  const ref = useRef<FlashListRef<ThreadItem>>(null);
  const isFocused = useIsFocused();
  const animated = !useReducedMotion();
  const lastItem = items.at(-1);
  const endsWithReply = lastItem?.role === 'guide';
  const revealedItemId = useRef(lastItem?.id);

  const revealLastItem = useEffectEvent(() => {
    const isNewReply = endsWithReply && lastItem.id !== revealedItemId.current;
    revealedItemId.current = lastItem?.id;
    if (isNewReply) void ref.current?.scrollToIndex({ index: items.length - 1, animated });
    else if (!endsWithReply) ref.current?.scrollToEnd({ animated });
  });

  // When isTyping changes, the typing indicator or a delivery failure appears below the message.
  useEffect(() => {
    if (isFocused) revealLastItem();
  }, [isFocused, isTyping, lastItem?.id]);

  return {
    ref,
    maintainVisibleContentPosition: {
      startRenderingFromBottom: true,
      // Off until the reply has arrived, because it would scroll past the start of a long one.
      autoscrollToBottomThreshold: endsWithReply ? AUTOSCROLL_THRESHOLD : undefined,
      animateAutoScrollToBottom: animated,
    },
    // The keyboard shrinks the list also while autoscroll is off.
    onLayout: () => {
      if (!endsWithReply) ref.current?.scrollToEnd({ animated: false });
    },
  };
}
