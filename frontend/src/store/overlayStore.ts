import { createStore, type StoreApi } from 'zustand/vanilla';

/** What is shown above every screen. */
export interface OverlayState {
  /** A new object for each message, so that a repeated message restarts its timer. */
  toast: { message: string } | null;
  /** Set while the AI consent sheet is open; the sheet calls it with the member's answer. */
  resolveConsent: ((hasConsented: boolean) => void) | null;
}

export type OverlayStore = StoreApi<OverlayState>;

export function createOverlayStore(): OverlayStore {
  return createStore<OverlayState>(() => ({ toast: null, resolveConsent: null }));
}
