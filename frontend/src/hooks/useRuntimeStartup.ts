import { useEffect, useState } from 'react';

import type { Services } from '../platform/services';
import { type Runtime, startRuntime } from '../store/runtime';

interface RuntimeStartup {
  /** Null until the stored session is open. */
  runtime: Runtime | null;
  hasFailed: boolean;
  retryStartup: () => void;
}

export function useRuntimeStartup(services: Services): RuntimeStartup {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    const startup = startRuntime(services).catch((error: unknown) => {
      services.crashReporter.reportError(error, { operation: 'storage' });
      setHasFailed(true);
      return null;
    });
    void startup.then(setRuntime);
    return () => void startup.then((startedRuntime) => startedRuntime?.stop());
  }, [services, hasFailed]);

  return {
    runtime,
    hasFailed,
    retryStartup: () => {
      setHasFailed(false);
    },
  };
}
