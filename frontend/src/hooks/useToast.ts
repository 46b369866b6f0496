import { useCallback } from 'react';

import { useRuntime } from './useRuntime';

/** Returns a function that shows a short message above every screen. */
export function useToast(): (message: string) => void {
  const { overlayStore } = useRuntime();
  return useCallback(
    (message) => {
      overlayStore.setState({ toast: { message } });
    },
    [overlayStore],
  );
}
