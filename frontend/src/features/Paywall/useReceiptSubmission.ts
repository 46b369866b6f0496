import { useCallback, useEffect } from 'react';

import { getErrorCode } from '../../api/apiError';
import { useAccount } from '../../hooks/useAccount';
import { useGuardedWrite } from '../../hooks/useSaveChange';
import { useServerAction } from '../../hooks/useServerAction';
import { type StoredKey, useSetting } from '../../hooks/useStoredValue';
import { useIsSubscribed } from '../../hooks/useUser';
import { readRow } from '../../sync/readRows';

const PENDING_RECEIPT_KEY: StoredKey<string> = { name: 'pendingReceipt' };

export type ReceiptOutcome =
  'subscribed' | 'nothingToRestore' | 'receiptRejected' | 'receiptUnsent';

interface ReceiptSubmission {
  /** A receipt that the server has not answered yet. It survives a restart. */
  pendingReceipt: string | null;
  submitReceipt: (receipt: string) => Promise<ReceiptOutcome>;
}

export function useReceiptSubmission(): ReceiptSubmission {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  const { runAction } = useServerAction();
  const pendingReceipt = useSetting(PENDING_RECEIPT_KEY) ?? null;
  const isSubscribed = useIsSubscribed();
  const savePendingReceipt = useCallback(
    (receipt: string | null) => guardWrite(account.saveSetting(PENDING_RECEIPT_KEY.name, receipt)),
    [account, guardWrite],
  );

  // After a lost response, the subscription arrives through sync instead.
  useEffect(() => {
    if (isSubscribed && pendingReceipt) void savePendingReceipt(null);
  }, [isSubscribed, pendingReceipt, savePendingReceipt]);

  async function sendReceipt(receipt: string): Promise<ReceiptOutcome> {
    // The response holds the user and every task that the subscription unlocks.
    const outcome = await runAction((api) => api.submitReceipt({ receipt }));
    if (outcome.status === 'sent') {
      const user = await readRow(account.database.orm, 'user', account.userId);
      return user?.subscriptionStatus === 'active' ? 'subscribed' : 'nothingToRestore';
    }
    const errorCode = outcome.status === 'failed' ? getErrorCode(outcome.error) : undefined;
    return errorCode === 'invalid_receipt' ? 'receiptRejected' : 'receiptUnsent';
  }

  async function submitReceipt(receipt: string): Promise<ReceiptOutcome> {
    await savePendingReceipt(receipt);
    const outcome = await sendReceipt(receipt);
    if (outcome !== 'receiptUnsent') await savePendingReceipt(null);
    return outcome;
  }

  return { pendingReceipt, submitReceipt };
}
