import { useRef, useState } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';
import type { RestoreResult } from '../../platform/billing';
import type { PurchaseNotice } from './paywallContent';
import { useReceiptSubmission } from './useReceiptSubmission';

type Operation = 'purchase' | 'restore';

export interface Purchase {
  activeOperation: Operation | null;
  notice: PurchaseNotice | null;
  purchasePlan: (planId: string) => void;
  restorePurchase: () => void;
  /** Sends the stored receipt again, without the store; null when there is none. */
  resubmitReceipt: (() => void) | null;
}

export function usePurchase(): Purchase {
  const { billing, crashReporter, haptics } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { pendingReceipt, submitReceipt } = useReceiptSubmission();
  const [activeOperation, setActiveOperation] = useState<Operation | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);
  // A second tap can arrive before the first has rendered.
  const isRunning = useRef(false);

  async function requestAccess(operation: Operation, getResult: () => Promise<RestoreResult>) {
    try {
      const result = await getResult();
      return result.outcome === 'purchased' ? await submitReceipt(result.receipt) : result.outcome;
    } catch (error) {
      crashReporter.reportError(error, {
        operation: 'request',
        code: `billing_${operation}_failed`,
      });
      return operation === 'purchase' ? 'purchaseFailed' : 'restoreFailed';
    }
  }

  async function runOperation(operation: Operation, getResult: () => Promise<RestoreResult>) {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveOperation(operation);
    setNotice(null);
    const outcome = await requestAccess(operation, getResult);
    isRunning.current = false;
    setActiveOperation(null);

    if (outcome === 'subscribed') leavePaywall();
    else setNotice(outcome);
  }

  function leavePaywall(): void {
    haptics.playSuccess();
    showToast("You're subscribed. Thank you.");
    // The member may have closed the Paywall, or opened a screen over it, during the request.
    if (navigation.isFocused()) navigation.goBack();
  }

  function resubmitReceipt(receipt: string): void {
    void runOperation('purchase', () => Promise.resolve({ outcome: 'purchased', receipt }));
  }

  return {
    activeOperation,
    notice: notice ?? (pendingReceipt && !activeOperation ? 'receiptUnsent' : null),
    purchasePlan: (planId) => void runOperation('purchase', () => billing.purchase(planId)),
    restorePurchase: () => void runOperation('restore', () => billing.restore()),
    resubmitReceipt: pendingReceipt
      ? () => {
          resubmitReceipt(pendingReceipt);
        }
      : null,
  };
}
