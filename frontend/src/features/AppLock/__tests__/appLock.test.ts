import { setImmediate } from 'node:timers/promises';

import { createFakeServices } from '../../../../../dev/app/fakes/createFakeServices';
import { createAppLock } from '../appLock';

function createLock({ isLocked }: { isLocked: boolean }) {
  const services = createFakeServices();
  return {
    appLock: createAppLock(services, isLocked),
    authenticator: services.deviceAuthenticator,
  };
}

test('a return from the background prompts once', async () => {
  const { appLock, authenticator } = createLock({ isLocked: false });

  appLock.handleLifecycleState('background');
  appLock.handleLifecycleState('active');
  await setImmediate();

  expect(authenticator.promptMessages).toEqual(['Unlock Understory']);
});

test('a return from the inactive state needs no authentication', () => {
  const { appLock } = createLock({ isLocked: false });

  appLock.handleLifecycleState('inactive');
  appLock.handleLifecycleState('active');

  expect(appLock.store.getState()).toEqual({ isLocked: false, isInactive: false });
});

test('a cancelled prompt that backgrounded the app does not open again', async () => {
  const { appLock, authenticator } = createLock({ isLocked: true });
  authenticator.shouldSucceed = false;

  appLock.promptToUnlock();
  appLock.handleLifecycleState('background');
  await setImmediate();
  appLock.handleLifecycleState('active');
  await setImmediate();

  expect(authenticator.promptMessages).toHaveLength(1);
});

test('a successful prompt that backgrounded the app leaves it unlocked', async () => {
  const { appLock } = createLock({ isLocked: true });

  appLock.promptToUnlock();
  appLock.handleLifecycleState('background');
  await setImmediate();
  appLock.handleLifecycleState('active');

  expect(appLock.store.getState().isLocked).toBe(false);
});

test('a device whose passcode was removed lets the member in', async () => {
  const { appLock, authenticator } = createLock({ isLocked: true });
  authenticator.isEnrolled = false;

  appLock.promptToUnlock();
  await setImmediate();

  expect(appLock.store.getState().isLocked).toBe(false);
});

test('an authenticator error keeps the app locked', async () => {
  const { appLock, authenticator } = createLock({ isLocked: true });
  authenticator.authenticate = () => Promise.reject(new Error('No current activity'));

  appLock.promptToUnlock();
  await setImmediate();

  expect(appLock.store.getState().isLocked).toBe(true);
});
