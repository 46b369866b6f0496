import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ThreadItem } from '../../domain/chatThread';

/** Speaks each reply that arrives while the thread is on screen. The support card speaks itself. */
export function useReplyAnnouncement(items: ThreadItem[] | undefined): void {
  const isFocused = useIsFocused();
  // Undefined until the thread has loaded; null for a thread without a reply.
  const knownReplyId = useRef<string | null>(undefined);

  useEffect(() => {
    if (!items) return;
    const reply = items.filter((item) => item.role === 'guide').at(-1);
    const isNew = knownReplyId.current !== undefined && knownReplyId.current !== reply?.id;
    knownReplyId.current = reply?.id ?? null;
    if (reply && isNew && isFocused && !reply.safetyFlag) {
      AccessibilityInfo.announceForAccessibility(`Wren: ${reply.text}`);
    }
  }, [items, isFocused]);
}
