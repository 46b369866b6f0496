import { act, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import {
  createFakeServices,
  type FakeServices,
} from '../../../../../dev/app/fakes/createFakeServices';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import type { AppLifecycleState } from '../../../platform/appLifecycle';
import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { AppLockGate } from '../AppLockGate';
import { AppLockRow } from '../AppLockRow';
import { APP_LOCK_KEY } from '../useAppLock';

const PRIVATE_TEXT = <Text>Private</Text>;
const SHEET = (
  <Sheet isOpen title="Note" onClose={jest.fn()}>
    <TextField label="Your note" />
  </Sheet>
);

function SupportView() {
  return <Text>Crisis lines</Text>;
}

function renderGate(children: ReactNode, { isEnabled = true, shouldSucceed = true } = {}) {
  const services = createFakeServices();
  services.deviceAuthenticator.shouldSucceed = shouldSucceed;
  const settings = isEnabled ? { [APP_LOCK_KEY.name]: true } : {};
  return renderWithFakes(<AppLockGate SupportView={SupportView}>{children}</AppLockGate>, {
    services,
    settings,
  });
}

async function setAppState(services: FakeServices, state: AppLifecycleState): Promise<void> {
  act(() => {
    services.appLifecycle.setState(state);
  });
  await waitForIdle();
}

test('content stays hidden after launch until authentication succeeds', async () => {
  const { services, user } = await renderGate(PRIVATE_TEXT, { shouldSucceed: false });
  expect(screen.queryByText('Private')).not.toBeOnTheScreen();

  services.deviceAuthenticator.shouldSucceed = true;
  await user.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByText('Private')).toBeVisible();
});

test.each(['inactive', 'background'] as const)(
  'an open sheet is hidden while %s',
  async (state) => {
    const { services } = await renderGate(SHEET);

    await setAppState(services, state);

    expect(screen.getByLabelText('Your note', { includeHiddenElements: true })).not.toBeVisible();
  },
);

test('an open sheet is not remounted by locking and unlocking', async () => {
  const { services } = await renderGate(SHEET);
  const field = screen.getByLabelText('Your note');

  await setAppState(services, 'background');
  await setAppState(services, 'active');

  expect(field).toBeVisible();
});

test('a sheet that opens while locked is not presented', async () => {
  await renderGate(SHEET, { shouldSucceed: false });

  expect(screen.queryByLabelText('Your note', { includeHiddenElements: true })).toBeNull();
});

test('nothing under the lock is announced', async () => {
  await renderGate(<Notice message="A private reply" />, { shouldSucceed: false });

  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('A private reply');
});

test('Support opens while locked', async () => {
  const { user } = await renderGate(PRIVATE_TEXT, { shouldSucceed: false });

  await user.press(screen.getByRole('link', { name: 'Get support' }));

  expect(screen.getByText('Crisis lines')).toBeVisible();
});

test('the background locks nothing while the setting is off', async () => {
  const { services } = await renderGate(PRIVATE_TEXT, { isEnabled: false });

  await setAppState(services, 'background');

  expect(screen.getByText('Private')).toBeVisible();
});

test.each([
  { isEnabled: false, shouldSucceed: true, isProtected: true },
  { isEnabled: false, shouldSucceed: false, isProtected: false },
  { isEnabled: true, shouldSucceed: true, isProtected: false },
  { isEnabled: true, shouldSucceed: false, isProtected: true },
])(
  'toggling from $isEnabled with authentication $shouldSucceed gives $isProtected',
  async ({ isEnabled, shouldSucceed, isProtected }) => {
    const { services, user } = await renderGate(<AppLockRow />, { isEnabled });
    services.deviceAuthenticator.shouldSucceed = shouldSucceed;

    await user.press(screen.getByRole('switch'));
    await waitForIdle();

    expect(screen.getByRole('switch', { checked: isProtected })).toBeVisible();
    expect(services.deviceAuthenticator.isAppSwitcherProtected).toBe(isProtected);
  },
);

test('the lock cannot be turned on without a device passcode', async () => {
  const { services, user } = await renderGate(<AppLockRow />, { isEnabled: false });
  services.deviceAuthenticator.isEnrolled = false;

  await user.press(screen.getByRole('switch'));

  expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch')).not.toBeChecked();
});
