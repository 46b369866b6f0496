import { screen } from '@testing-library/react-native';

import { renderWithFakes } from '../../../testing/renderWithFakes';
import { ContentReportScreen } from '../ContentReportScreen';

const params = { entity: 'journalEntry', entityId: 'entry-1' };

function getSendButton() {
  return screen.getByRole('button', { name: 'Send report' });
}

test('says that the operator can read the entry of a reported reflection', async () => {
  await renderWithFakes(<ContentReportScreen />, { params });

  expect(screen.getByText(/this reflection and the entry it is about/)).toBeOnTheScreen();
});

test('requires a reason', async () => {
  await renderWithFakes(<ContentReportScreen />, { params });

  expect(getSendButton()).toBeDisabled();
});

test('sends the row and the reason', async () => {
  const { api, user } = await renderWithFakes(<ContentReportScreen />, { params });
  await user.press(screen.getByRole('radio', { name: /Harmful/ }));

  await user.press(getSendButton());

  await screen.findByText('Thank you for telling us');
  expect(api.listRequestBodies('/content-reports')).toMatchObject([
    { ...params, reason: 'harmful' },
  ]);
});

test('repeats the same request after a failure', async () => {
  const { api, user } = await renderWithFakes(<ContentReportScreen />, { params });
  const restoreRoute = api.failRoute('/content-reports');
  await user.press(screen.getByRole('radio', { name: /Harmful/ }));
  await user.press(getSendButton());
  await screen.findByText(/Couldn't reach Understory/);
  restoreRoute();

  await user.press(getSendButton());

  await screen.findByText('Thank you for telling us');
  const [firstBody, secondBody] = api.listRequestBodies('/content-reports');
  expect(secondBody).toEqual(firstBody);
});

test('cannot be sent while offline', async () => {
  const { user } = await renderWithFakes(<ContentReportScreen />, { params, isOnline: false });

  await user.press(screen.getByRole('radio', { name: /Harmful/ }));

  expect(screen.getByText('Available when online.')).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});
