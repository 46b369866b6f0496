import { useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useToast } from '../../hooks/useToast';
import type { QueuedItem } from '../../storage/queueQueries';
import { discardRejectedItem, readFailedItems, requeueRejectedItem } from '../../sync/failedItems';

export function useChangeActions() {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  const showToast = useToast();
  const { runRequest, isPending } = useRequest();
  const [retriedItemId, setRetriedItemId] = useState<string | null>(null);

  async function resendItem(item: QueuedItem): Promise<void> {
    setRetriedItemId(item.id);
    if (item.rejectionCode && !(await guardWrite(requeueRejectedItem(account, item)))) return;
    const hasPassSucceeded = await account.sync.syncNow();
    const failedItems = await readFailedItems(account.database.orm);
    const isSynced =
      hasPassSucceeded && !failedItems.some(({ entityId }) => entityId === item.entityId);
    showToast(isSynced ? 'Synced.' : "Still not synced. It's kept on this phone.");
  }

  return {
    retryingItemId: isPending ? retriedItemId : null,
    retryItem: (item: QueuedItem) => void runRequest(() => resendItem(item)),
    discardItem: (item: QueuedItem) => void guardWrite(discardRejectedItem(account, item)),
  };
}
