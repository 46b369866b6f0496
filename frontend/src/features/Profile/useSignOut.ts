import { useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

export function useSignOut() {
  const account = useAccount();
  const { session } = useRuntime();
  const showToast = useToast();
  const { runRequest, isPending } = useRequest();
  const [unsentCount, setUnsentCount] = useState<number | null>(null);

  async function runStep(step: () => Promise<void>): Promise<void> {
    if (isPending) return;
    if (!(await runRequest(step))) showToast("Couldn't finish signing out. Please try again.");
  }

  return {
    isPending,
    /** Null until the member is asked to confirm. */
    unsentCount,
    startSignOut: () =>
      void runStep(async () => {
        setUnsentCount(await session.prepareSignOut(account));
      }),
    confirmSignOut: () => void runStep(() => session.signOut(account)),
    cancelSignOut: () => {
      setUnsentCount(null);
    },
  };
}
