import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { type Autosaver, createAutosaver, type SaveStatus } from '../store/autosaver';
import { useServices } from './useRuntime';
import { SAVE_FAILURE_MESSAGE } from './useSaveChange';
import { useToast } from './useToast';

export type Autosave = Omit<Autosaver, 'statusStore'> & { status: SaveStatus };

/**
 * Saves while the member types, and at once when the app leaves the foreground or the component
 * unmounts. Call flush on blur, and to retry a failed save.
 */
export function useAutosave(): Autosave {
  const { appLifecycle, crashReporter } = useServices();
  const showToast = useToast();
  const [{ statusStore, schedule, flush, cancel }] = useState(() =>
    createAutosaver((error) => {
      crashReporter.reportError(error, { operation: 'storage' });
      showToast(SAVE_FAILURE_MESSAGE);
    }),
  );

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(() => void flush());
    return () => {
      unsubscribe();
      void flush();
    };
  }, [appLifecycle, flush]);

  return { status: useStore(statusStore), schedule, flush, cancel };
}
