import { createStore, type StoreApi } from 'zustand/vanilla';

import { createSerialQueue } from '../storage/serialQueue';

export const AUTOSAVE_DELAY_MS = 350;

export type SaveStatus = 'idle' | 'saving' | 'saved' | 'failed';

export interface Autosaver {
  statusStore: StoreApi<SaveStatus>;
  /** Runs save within AUTOSAVE_DELAY_MS, in place of a save that has not started. */
  schedule: (save: () => Promise<void>) => void;
  /** Runs the scheduled or failed save now. Resolves to false when it fails. */
  flush: () => Promise<boolean>;
  cancel: () => void;
}

export function createAutosaver(onError: (error: unknown) => void): Autosaver {
  const statusStore = createStore<SaveStatus>(() => 'idle');
  const enqueue = createSerialQueue();
  let pendingSave: (() => Promise<void>) | null = null;
  // deadlineTimer saves during continuous typing; pauseTimer reports "saved" once typing stops.
  let deadlineTimer: ReturnType<typeof setTimeout> | undefined;
  let pauseTimer: ReturnType<typeof setTimeout> | undefined;

  async function runPendingSave(): Promise<boolean> {
    clearTimeout(deadlineTimer);
    deadlineTimer = undefined;
    const save = pendingSave;
    try {
      await save?.();
      if (pendingSave === save) pendingSave = null;
      return true;
    } catch (error) {
      if (statusStore.getState() !== 'failed') onError(error);
      statusStore.setState('failed');
      return false;
    }
  }

  async function flush(): Promise<boolean> {
    clearTimeout(pauseTimer);
    const isSaved = await enqueue(runPendingSave);
    if (isSaved && !pendingSave && statusStore.getState() !== 'idle') statusStore.setState('saved');
    return isSaved;
  }

  function schedule(save: () => Promise<void>): void {
    pendingSave = save;
    if (statusStore.getState() !== 'failed') statusStore.setState('saving');
    deadlineTimer ??= setTimeout(() => void enqueue(runPendingSave), AUTOSAVE_DELAY_MS);
    clearTimeout(pauseTimer);
    pauseTimer = setTimeout(() => void flush(), AUTOSAVE_DELAY_MS);
  }

  function cancel(): void {
    pendingSave = null;
    statusStore.setState('idle');
  }

  return { statusStore, schedule, flush, cancel };
}
