import { act, screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../../../../dev/app/fakes/createFakeServices';
import { DownloadError } from '../../../platform/download';
import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildUser, SUBSCRIBER_FIELDS, TODAY } from '../../../testing/rowBuilders';
import { ProfileScreen } from '../ProfileScreen';

const DRAFTS = { composer: 'An unsent message' };

describe('name', () => {
  async function submitName(name: string): Promise<void> {
    await pressButton(/^Name/);
    await userEvent.paste(screen.getByLabelText('Name'), name);
    await pressButton('Save name');
  }

  test('is saved without surrounding spaces', async () => {
    const { api } = await renderWithFakes(<ProfileScreen />);

    await submitName(' Member ');

    expect(api.listRows('user')).toMatchObject([{ displayName: 'Member' }]);
  });

  test('stays in the field when the request fails', async () => {
    const { api } = await renderWithFakes(<ProfileScreen />);
    api.failRoute('/account');

    await submitName('Member');

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Member');
  });
});

describe('settings', () => {
  test('the subscription row opens the Paywall', async () => {
    const { navigations } = await renderWithFakes(<ProfileScreen />);

    await pressButton(/^Subscription.*Free$/);

    expect(navigations).toMatchObject([{ name: 'Paywall', params: { reason: 'general' } }]);
  });

  test("a subscriber can open the store's subscription page", async () => {
    const rows = [buildUser(SUBSCRIBER_FIELDS)];
    const { services, user } = await renderWithFakes(<ProfileScreen />, { rows });

    await user.press(screen.getByRole('link', { name: /^Manage subscription/ }));

    expect(services.linkOpener.openedUrls).toEqual([
      expect.stringMatching(/account\/subscriptions$/),
    ]);
  });

  test('denied notifications link to the system settings', async () => {
    const services = createFakeServices();
    services.pushService.permission = 'denied';
    await renderWithFakes(<ProfileScreen />, { services });

    await pressButton(/Open settings/);

    expect(services.linkOpener.settingsOpenCount).toBe(1);
  });

  test.each([
    ['Turn off', false],
    ['Keep on', true],
  ])('answering "%s" leaves aiConsent %s', async (answer, aiConsent) => {
    const { api, user } = await renderWithFakes(<ProfileScreen />);

    await user.press(screen.getByRole('switch', { name: /^Allow AI features/ }));
    await pressButton(answer);

    expect(api.listRows('user')).toMatchObject([{ aiConsent }]);
  });

  test('a rejected change shows a link to the unsynced changes', async () => {
    const { api, getAccount, navigations, syncNow } = await renderWithFakes(<ProfileScreen />);
    api.rejectionCode = 'invalid_item';
    const fields = { text: 'Opened two letters.', localDate: TODAY };
    await act(() => getAccount().saveChange({ entity: 'journalEntry', id: 'entry-1', fields }));
    await syncNow();

    await pressButton(/^Some changes not synced/);

    expect(navigations).toMatchObject([{ name: 'UnsyncedChanges' }]);
  });
});

describe('export', () => {
  test('asks first when something is unsent', async () => {
    const { services } = await renderWithFakes(<ProfileScreen />, { drafts: DRAFTS });

    await pressButton(/^Export my data/);

    expect(screen.getByText('Export without 1 change?')).toBeOnTheScreen();
    expect(services.fileSharing.requests).toEqual([]);
  });

  test('shares the file once the member accepts the omission', async () => {
    const { services } = await renderWithFakes(<ProfileScreen />, { drafts: DRAFTS });

    await pressButton(/^Export my data/);
    await pressButton('Export anyway');

    expect(services.fileSharing.requests).toEqual([
      {
        url: `${services.config.apiUrl}/export`,
        token: 'token',
        fileName: 'understory-2027-03-10.json',
      },
    ]);
  });

  test('names the rate limit', async () => {
    const { services } = await renderWithFakes(<ProfileScreen />);
    services.fileSharing.error = new DownloadError(429);

    await pressButton(/^Export my data/);

    expect(screen.getByRole('alert')).toHaveTextContent(/Try again in an hour/);
  });

  test('a 401 from the download ends the session', async () => {
    const { api, runtime, services } = await renderWithFakes(<ProfileScreen />, { drafts: DRAFTS });
    await pressButton(/^Export my data/);
    services.fileSharing.error = new DownloadError(401);
    api.failRoute('/changes', { status: 401, code: 'unauthorized' });

    await pressButton('Export anyway');

    expect(runtime.session.store.getState().endReason).toBe('expired');
  });
});

test('sign-out warns with the number of unsent changes', async () => {
  await renderWithFakes(<ProfileScreen />, { drafts: { ...DRAFTS, answer: 'Half an answer' } });

  await pressButton('Sign out');

  expect(screen.getByText('2 changes not synced')).toBeOnTheScreen();
});
