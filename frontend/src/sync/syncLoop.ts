const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface SyncLoop {
  /** Resolves after a pass that starts after this call: true when it succeeded. Never rejects. */
  syncNow: () => Promise<boolean>;
  /** Starts a pass after delayMs, in place of any pass that is already scheduled. */
  scheduleSync: (delayMs: number) => void;
  /** Starts no further pass. */
  stop: () => void;
}

interface SyncLoopOptions {
  runPass: () => Promise<void>;
  /** No pass starts, and so no attempt is counted, while this returns false. */
  isOnline: () => boolean;
  /** failureCount is the number of consecutive failed passes, including this one. */
  onFailure: (error: unknown, failureCount: number) => void;
}

/** Runs one pass at a time, and retries a failed pass with exponential backoff. */
export function createSyncLoop({ runPass, isOnline, onFailure }: SyncLoopOptions): SyncLoop {
  let currentPass = Promise.resolve(true);
  let nextPass: Promise<boolean> | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void syncNow(), delayMs);
  }

  async function attemptPass(): Promise<boolean> {
    clearTimeout(timer);
    if (isStopped || !isOnline()) return false;
    try {
      await runPass();
      failureCount = 0;
      return true;
    } catch (error) {
      scheduleSync(Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS));
      failureCount += 1;
      onFailure(error, failureCount);
      return false;
    }
  }

  function syncNow(): Promise<boolean> {
    // Calls that arrive during a pass share the one pass that follows it.
    nextPass ??= currentPass.then(() => {
      nextPass = null;
      currentPass = attemptPass();
      return currentPass;
    });
    return nextPass;
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(timer);
  }

  return { syncNow, scheduleSync, stop };
}
