import { act, screen, userEvent } from '@testing-library/react-native';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { CodeScreen } from '../CodeScreen';
import { EmailScreen } from '../EmailScreen';
import { WelcomeScreen } from '../WelcomeScreen';

const EMAIL = 'member@example.com';

describe('WelcomeScreen', () => {
  test('Continue opens the email screen', async () => {
    const { user, navigations } = await renderWithFakes(<WelcomeScreen />, { isSignedIn: false });

    await user.press(screen.getByRole('button', { name: 'Continue' }));

    expect(navigations).toMatchObject([{ name: 'Email' }]);
  });

  test.each([
    ['expired', /Please sign in again/],
    ['deleted', /Your account has been deleted/],
  ] as const)('explains a session that ended as %s', async (endReason, expectedText) => {
    const { runtime } = await renderWithFakes(<WelcomeScreen />, { isSignedIn: false });

    act(() => {
      runtime.session.store.setState({ endReason });
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('EmailScreen', () => {
  function renderEmailScreen() {
    return renderWithFakes(<EmailScreen />, { isSignedIn: false });
  }

  async function submitEmail(text: string): Promise<void> {
    await userEvent.paste(screen.getByLabelText('Email address'), text);
    await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
    await waitForIdle();
  }

  test('asks for the code of the normalized address', async () => {
    const { navigations } = await renderEmailScreen();

    await submitEmail(' Member@Example.com ');

    expect(navigations).toMatchObject([{ name: 'Code', params: { email: EMAIL } }]);
  });

  test('sends no request for an incomplete address', async () => {
    const { api } = await renderEmailScreen();

    await submitEmail('member@example');

    expect(screen.getByText(/Check the address/)).toBeOnTheScreen();
    expect(api.requests).toEqual([]);
  });

  test.each([
    [{ status: 422, code: 'validation_failed' }, /Check the address/],
    [{ status: 429, code: 'rate_limited' }, /Wait a few minutes/],
    [{ status: 503, code: 'email_unavailable' }, /couldn't send the email/],
    ['unreachable', /Check your connection/],
  ] as const)('stays and names the cause after %j', async (fault, expectedText) => {
    const { api, navigations } = await renderEmailScreen();
    api.failRoute('/auth/request-code', fault);

    await submitEmail(EMAIL);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(navigations).toEqual([]);
  });
});

describe('CodeScreen', () => {
  function renderCodeScreen() {
    return renderWithFakes(<CodeScreen />, { isSignedIn: false, params: { email: EMAIL } });
  }

  async function pasteCode(text: string): Promise<void> {
    await userEvent.paste(screen.getByLabelText('6-digit code'), text);
    await waitForIdle();
  }

  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  test('submits a code pasted as " 004 217" with its leading zeros', async () => {
    const { api } = await renderCodeScreen();

    await pasteCode(' 004 217');

    expect(api.listRequestBodies('/auth/verify')).toMatchObject([{ email: EMAIL, code: '004217' }]);
  });

  test('does not submit five digits', async () => {
    const { api } = await renderCodeScreen();

    await pasteCode('00421');

    expect(api.requests).toEqual([]);
  });

  test('clears a wrong code and says so', async () => {
    const { api } = await renderCodeScreen();
    api.failRoute('/auth/verify', { status: 400, code: 'invalid_code' });

    await pasteCode('111111');

    expect(screen.getByText(/That code didn't work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('Retry submits the same code after a network failure', async () => {
    const { api, user, getAccount } = await renderCodeScreen();
    const restoreRoute = api.failRoute('/auth/verify');
    await pasteCode('004217');
    restoreRoute();

    await user.press(screen.getByRole('button', { name: 'Retry' }));
    await waitForIdle();

    expect(getAccount().token).toBe('new-token');
  });

  test('Resend is not offered during the cooldown', async () => {
    await renderCodeScreen();

    expect(screen.getByText('Resend in 30s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resend' })).not.toBeOnTheScreen();
  });

  test('Resend asks for a new code after the cooldown', async () => {
    const { api, services, user } = await renderCodeScreen();
    services.clock.advanceTime(30_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    await user.press(screen.getByRole('button', { name: 'Resend' }));
    await waitForIdle();

    expect(api.listRequestBodies('/auth/request-code')).toEqual([{ email: EMAIL }]);
  });
});
