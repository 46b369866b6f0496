import { useEffect, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { ToastMessageContext, ToastOutlet } from '../components/ToastOutlet';
import { useAnnouncement } from '../components/useAnnouncement';
import { useRuntime } from '../hooks/useRuntime';

const TOAST_DURATION_MS = 4000;

/** Shows the current toast above children and their overlays, and removes it after a delay. */
export function ToastHost({ children }: PropsWithChildren) {
  const { overlayStore } = useRuntime();
  const toast = useStore(overlayStore, (state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => {
      overlayStore.setState({ toast: null });
    }, TOAST_DURATION_MS);
    return () => {
      clearTimeout(timer);
    };
  }, [overlayStore, toast]);

  return (
    <ToastMessageContext value={toast?.message ?? null}>
      {children}
      <ToastOutlet />
    </ToastMessageContext>
  );
}
