import { screen, userEvent } from '@testing-library/react-native';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { DeleteAccountScreen } from '../DeleteAccountScreen';

async function submitConfirmation(text: string): Promise<void> {
  await userEvent.paste(screen.getByLabelText('Type DELETE to confirm'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Delete my account' }));
  await waitForIdle();
}

test("typing DELETE removes the account's file", async () => {
  const { services } = await renderWithFakes(<DeleteAccountScreen />);

  await submitConfirmation('DELETE');

  expect(services.databases.listNames()).toEqual([]);
});

test('another word deletes nothing and says what to type', async () => {
  const { api } = await renderWithFakes(<DeleteAccountScreen />);

  await submitConfirmation('yes');

  expect(screen.getByText('Type the word DELETE to continue.')).toBeOnTheScreen();
  expect(api.listRequestBodies('/account')).not.toContainEqual({ confirmation: 'DELETE' });
});

test("a failed request is shown and keeps the account's file", async () => {
  const { api, services } = await renderWithFakes(<DeleteAccountScreen />);
  api.failRoute('/account');

  await submitConfirmation('DELETE');

  expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  expect(services.databases.listNames()).toHaveLength(1);
});

test('a deletion whose response was lost still removes the file', async () => {
  const { api, services } = await renderWithFakes(<DeleteAccountScreen />);
  api.failRoute('/account');
  api.failRoute('/changes', { status: 410, code: 'account_deleted' });

  await submitConfirmation('DELETE');

  expect(services.databases.listNames()).toEqual([]);
});

test('deletion is disabled offline', async () => {
  await renderWithFakes(<DeleteAccountScreen />, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
