import { useEffect, useMemo } from 'react';

import { buildThread, type ThreadItem } from '../../domain/chatThread';
import { useAccount } from '../../hooks/useAccount';
import { usePagedRows } from '../../hooks/useRows';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useDrafts } from '../../hooks/useStoredValue';
import { useJobPolling } from '../../hooks/useSyncState';
import { getUnsentMessageKey, UNSENT_MESSAGE_PREFIX } from './storedKeys';

interface Thread {
  /** Oldest first; undefined while they load. */
  items: ThreadItem[] | undefined;
  isAwaitingReply: boolean;
  loadEarlier: () => void;
}

export function useThread(): Thread {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  const { rows: messages, loadMore } = usePagedRows('chatMessage');
  const unsentMessages = useDrafts(UNSENT_MESSAGE_PREFIX);
  const items = useMemo(
    () => messages && unsentMessages && buildThread(messages, unsentMessages),
    [messages, unsentMessages],
  );
  const isAwaitingReply = messages?.some(({ replyStatus }) => replyStatus === 'pending') ?? false;
  useJobPolling(isAwaitingReply);

  // After a lost response, the message arrives through sync while its device copy still exists.
  const deliveredId = unsentMessages?.find(({ id }) => messages?.some((row) => row.id === id))?.id;
  useEffect(() => {
    if (deliveredId) void guardWrite(account.saveDraft(getUnsentMessageKey(deliveredId), null));
  }, [deliveredId, account, guardWrite]);

  return { items, isAwaitingReply, loadEarlier: loadMore };
}
