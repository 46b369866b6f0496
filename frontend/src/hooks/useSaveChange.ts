import { useCallback } from 'react';

import type { WritableEntity } from '../api/types';
import type { RowChange } from '../sync/saveChange';
import { useAccount } from './useAccount';
import { useServices } from './useRuntime';
import { useToast } from './useToast';

export const SAVE_FAILURE_MESSAGE =
  "Couldn't save on this phone. Free up some space and try again.";

/** Returns a function that awaits a device write, and tells the member when it fails. */
export function useGuardedWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const { crashReporter } = useServices();
  const showToast = useToast();
  return useCallback(
    (write) =>
      write.then(
        () => true,
        (error: unknown) => {
          crashReporter.reportError(error, { operation: 'storage' });
          showToast(SAVE_FAILURE_MESSAGE);
          return false;
        },
      ),
    [crashReporter, showToast],
  );
}

type SaveChange = <E extends WritableEntity>(change: RowChange<E>) => Promise<boolean>;

/** Returns a function that saves and queues a change. It resolves to false when the write failed. */
export function useSaveChange(): SaveChange {
  const account = useAccount();
  const guardWrite = useGuardedWrite();
  return useCallback((change) => guardWrite(account.saveChange(change)), [account, guardWrite]);
}
