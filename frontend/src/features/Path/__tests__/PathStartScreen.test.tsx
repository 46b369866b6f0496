import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { type RenderResult, renderWithFakes } from '../../../testing/renderWithFakes';
import { buildReport } from '../../../testing/rowBuilders';
import { PathStartScreen } from '../PathStartScreen';
import {} from './pathFixtures';

const OPTIONS = { rows: [buildReport()], params: { reportId: 'report-1' } };

async function enterCue(user: RenderResult['user'], text: string): Promise<void> {
  await user.press(screen.getByRole('radio', { name: 'My own words' }));
  fireEvent.changeText(screen.getByLabelText('Your moment'), text);
}

test('states the free days before the path starts', async () => {
  await renderWithFakes(<PathStartScreen />, OPTIONS);

  expect(screen.getByText(/Days 1–3 are free/)).toBeOnTheScreen();
});

test('starts without a cue and lands on Home', async () => {
  const { navigations } = await renderWithFakes(<PathStartScreen />, OPTIONS);

  await pressButton('Start day 1');

  expect(navigations).toMatchObject([{ type: 'POP_TO', name: 'Tabs', params: { screen: 'Home' } }]);
});

test.each([
  { text: '  on the bus ', expectedCue: 'on the bus' },
  { text: '   ', expectedCue: null },
])('saves "$text" as the cue $expectedCue', async ({ text, expectedCue }) => {
  const { user, api } = await renderWithFakes(<PathStartScreen />, OPTIONS);

  await enterCue(user, text);
  await pressButton('Start day 1');

  expect(api.listRows('path')).toMatchObject([{ cue: expectedCue }]);
});

test('refuses a 61-character cue', async () => {
  const { user } = await renderWithFakes(<PathStartScreen />, OPTIONS);

  await enterCue(user, 'a'.repeat(61));

  expect(screen.getByText('Shorten this to 60 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start day 1' })).toBeDisabled();
});

test('offers the settings when notifications are refused', async () => {
  const { services } = await renderWithFakes(<PathStartScreen />, OPTIONS);
  services.pushService.permission = 'denied';

  await pressButton('Daily reminder, Off');
  await pressButton('Start day 1');

  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
});

test('cannot start offline', async () => {
  await renderWithFakes(<PathStartScreen />, { ...OPTIONS, isOnline: false });

  expect(screen.getByRole('button', { name: 'Start day 1' })).toBeDisabled();
  expect(screen.getByText('Connect to start your path.')).toBeOnTheScreen();
});

test('a failed request shows its cause and keeps the cue', async () => {
  const { user, api } = await renderWithFakes(<PathStartScreen />, OPTIONS);
  api.failRoute('/paths', { status: 409, code: 'report_outdated' });

  await enterCue(user, 'on the bus');
  await pressButton('Start day 1');

  expect(screen.getByText(/You have a newer report/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your moment')).toHaveDisplayValue('on the bus');
});
