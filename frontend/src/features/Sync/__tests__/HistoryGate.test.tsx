import { screen } from '@testing-library/react-native';

import { FakeClock } from '../../../../../dev/app/fakes/FakeClock';
import { InMemoryApi } from '../../../../../dev/app/fakes/InMemoryApi';
import { Text } from '../../../components/Text';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { HistoryGate } from '../HistoryGate';

const GATED_HOME = (
  <HistoryGate>
    <Text>Home</Text>
  </HistoryGate>
);

async function renderWithFailingPull() {
  const api = new InMemoryApi(new FakeClock());
  const restoreRoute = api.failRoute('/changes');
  return { ...(await renderWithFakes(GATED_HOME, { api })), restoreRoute };
}

test('shows its children offline once the history is on the device', async () => {
  await renderWithFakes(GATED_HOME, { isOnline: false });

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('says so when the first pull fails', async () => {
  await renderWithFailingPull();

  expect(screen.getByText("Couldn't reach Understory. It will keep trying.")).toBeOnTheScreen();
});

test('shows its children after a successful retry', async () => {
  const { restoreRoute, user } = await renderWithFailingPull();
  restoreRoute();

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});
