import { act, screen } from '@testing-library/react-native';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildUser } from '../../../testing/rowBuilders';
import { ConsentSheet } from '../ConsentSheet';

async function renderOpenSheet() {
  const rows = [buildUser({ aiConsent: false, aiProviderName: 'Acme Models' })];
  const result = await renderWithFakes(<ConsentSheet />, { rows });
  const resolveConsent = jest.fn();
  act(() => {
    result.runtime.overlayStore.setState({ resolveConsent });
  });
  await waitForIdle();
  return { ...result, resolveConsent };
}

test('stays closed until consent is requested', async () => {
  await renderWithFakes(<ConsentSheet />);

  expect(screen.queryByRole('button', { name: 'I agree' })).not.toBeOnTheScreen();
});

test('names the provider that the server reports', async () => {
  await renderOpenSheet();

  expect(screen.getByText('Your words go to Acme Models')).toBeOnTheScreen();
});

test('"I agree" records consent on the server and resolves to true', async () => {
  const { user, api, resolveConsent } = await renderOpenSheet();

  await user.press(screen.getByRole('button', { name: 'I agree' }));
  await waitForIdle();

  expect(api.listRows('user')).toMatchObject([{ aiConsent: true }]);
  expect(resolveConsent.mock.calls).toEqual([[true]]);
});

test('"Not now" resolves to false without recording consent', async () => {
  const { user, api, resolveConsent } = await renderOpenSheet();

  await user.press(screen.getByRole('button', { name: 'Not now' }));

  expect(api.listRows('user')).toMatchObject([{ aiConsent: false }]);
  expect(resolveConsent.mock.calls).toEqual([[false]]);
});

test('a failed request shows its cause and leaves the prompt unresolved', async () => {
  const { user, api, resolveConsent } = await renderOpenSheet();
  api.failRoute('/account');

  await user.press(screen.getByRole('button', { name: 'I agree' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't reach Understory/);
  expect(resolveConsent).not.toHaveBeenCalled();
});

test('"Get support" declines and opens Support', async () => {
  const { user, navigations, resolveConsent } = await renderOpenSheet();

  await user.press(screen.getByRole('link', { name: 'Get support' }));

  expect(resolveConsent.mock.calls).toEqual([[false]]);
  expect(navigations).toMatchObject([{ name: 'Support' }]);
});
