import { type PropsWithChildren, useEffect, useState } from 'react';

import { useAccount } from '../../hooks/useAccount';
import { WritingView } from './WritingView';

const SYNC_TIMEOUT_MS = 3000;

/**
 * Delays children, the failure, until one sync has ended: a request without a response may still
 * have reached the server.
 */
export function SubmissionCheck({ children }: PropsWithChildren) {
  const { sync } = useAccount();
  const [isChecking, setIsChecking] = useState(true);

  useEffect(() => {
    function finishCheck(): void {
      setIsChecking(false);
    }
    const timer = setTimeout(finishCheck, SYNC_TIMEOUT_MS);
    void sync.syncNow().then(finishCheck);
    return () => {
      clearTimeout(timer);
    };
  }, [sync]);

  return isChecking ? <WritingView /> : children;
}
