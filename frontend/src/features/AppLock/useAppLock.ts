import { createContext, use, useEffect, useState } from 'react';

import { useServices } from '../../hooks/useRuntime';
import type { StoredKey } from '../../hooks/useStoredValue';
import { type AppLock, createAppLock } from './appLock';

export const APP_LOCK_KEY: StoredKey<true> = { name: 'appLock' };

export const AppLockContext = createContext<AppLock | null>(null);

export function useAppLock(): AppLock {
  const appLock = use(AppLockContext);
  if (!appLock) throw new Error('useAppLock requires an AppLockGate');
  return appLock;
}

/** Creates the lock, which starts locked if isEnabled on mount, and runs it while isEnabled. */
export function useRunningAppLock(isEnabled: boolean): AppLock {
  const services = useServices();
  const [appLock] = useState(() => createAppLock(services, isEnabled));

  useEffect(() => {
    if (!isEnabled) return;
    const { appLifecycle, crashReporter, deviceAuthenticator } = services;

    function setProtection(isProtected: boolean): void {
      deviceAuthenticator.setAppSwitcherProtection(isProtected).catch((error: unknown) => {
        crashReporter.reportError(error, { operation: 'request', code: 'protection_failed' });
      });
    }

    setProtection(true);
    appLock.promptToUnlock();
    const unsubscribe = appLifecycle.subscribe(appLock.handleLifecycleState);
    return () => {
      unsubscribe();
      setProtection(false);
      // The prompt that turns the lock off can end before the app is active again.
      appLock.store.setState({ isInactive: false });
    };
  }, [appLock, isEnabled, services]);

  return appLock;
}
