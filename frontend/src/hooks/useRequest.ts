import { useRef, useState } from 'react';

import { getErrorCode, isClientError } from '../api/apiError';
import { useServices } from './useRuntime';

export interface RequestState {
  /** Resolves to whether sendRequest succeeded; false at once while another run is pending. */
  runRequest: (sendRequest: () => Promise<unknown>) => Promise<boolean>;
  isPending: boolean;
  /** The error of the last run, or null. */
  error: Error | null;
  clearError: () => void;
}

/** The state of a request that returns no rows. Unlike useServerAction, it needs no account. */
export function useRequest(): RequestState {
  const { crashReporter } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  // A second tap can arrive before the first has rendered.
  const isRunning = useRef(false);

  async function runRequest(sendRequest: () => Promise<unknown>): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(null);
    try {
      await sendRequest();
      return true;
    } catch (cause) {
      if (!isClientError(cause)) {
        crashReporter.reportError(cause, { operation: 'request', code: getErrorCode(cause) });
      }
      setError(cause instanceof Error ? cause : new Error('Request failed', { cause }));
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  function clearError(): void {
    setError(null);
  }

  return { runRequest, isPending, error, clearError };
}
