import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppLifecycleState } from '../../platform/appLifecycle';
import type { Services } from '../../platform/services';

interface AppLockState {
  isLocked: boolean;
  /** Content is covered while the app is inactive, but needs no authentication afterwards. */
  isInactive: boolean;
}

export interface AppLock {
  store: StoreApi<AppLockState>;
  /** Shows the system prompt, unlocks on success, and resolves to the outcome. Never rejects. */
  authenticate: (promptMessage: string) => Promise<boolean>;
  promptToUnlock: () => void;
  handleLifecycleState: (state: AppLifecycleState) => void;
}

type AppLockServices = Pick<Services, 'crashReporter' | 'deviceAuthenticator'>;

export function createAppLock(services: AppLockServices, isLocked: boolean): AppLock {
  const { crashReporter, deviceAuthenticator } = services;
  const store = createStore<AppLockState>(() => ({ isLocked, isInactive: false }));
  let isPromptOpen = false;
  let promptsOnResume = false;

  async function verifyOwner(promptMessage: string): Promise<boolean> {
    // After the device passcode is removed, no prompt could ever succeed.
    if (!(await deviceAuthenticator.isAvailable())) return true;
    return deviceAuthenticator.authenticate(promptMessage);
  }

  async function authenticate(promptMessage: string): Promise<boolean> {
    if (isPromptOpen) return false;
    isPromptOpen = true;
    const isVerified = await verifyOwner(promptMessage).catch((error: unknown) => {
      crashReporter.reportError(error, { operation: 'request', code: 'authentication_failed' });
      return false;
    });
    isPromptOpen = false;
    if (isVerified) store.setState({ isLocked: false });
    return isVerified;
  }

  function promptToUnlock(): void {
    if (store.getState().isLocked) void authenticate('Unlock Understory');
  }

  function handleLifecycleState(state: AppLifecycleState): void {
    store.setState({ isInactive: state === 'inactive' });
    if (state === 'background') {
      store.setState({ isLocked: true });
      // Android's passcode prompt backgrounds the app; cancelling it must not open it again.
      promptsOnResume = !isPromptOpen;
    }
    if (state === 'active' && promptsOnResume) {
      promptsOnResume = false;
      promptToUnlock();
    }
  }

  return { store, authenticate, promptToUnlock, handleLifecycleState };
}
