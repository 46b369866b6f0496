import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { type RenderResult, renderWithFakes } from '../../../testing/renderWithFakes';
import { UnsyncedChangesScreen } from '../UnsyncedChangesScreen';

const GOAL_TITLE = 'Run a 5k';

async function saveGoal({ getAccount, syncNow }: RenderResult): Promise<void> {
  const fields = { title: GOAL_TITLE, targetDate: null };
  await act(() => getAccount().saveChange({ entity: 'goal', id: 'goal-1', fields }));
  await syncNow();
}

async function renderWithRejectedGoal(): Promise<RenderResult> {
  const result = await renderWithFakes(<UnsyncedChangesScreen />);
  result.api.rejectionCode = 'subscription_required';
  await saveGoal(result);
  return result;
}

test('shows the text of a rejected change and the reason', async () => {
  await renderWithRejectedGoal();

  expect(screen.getByText(GOAL_TITLE)).toBeOnTheScreen();
  expect(screen.getByText(/This needs a subscription/)).toBeOnTheScreen();
});

test('Copy text copies it', async () => {
  const { services } = await renderWithRejectedGoal();

  await pressButton('Copy text');

  expect(services.clipboard.text).toBe(GOAL_TITLE);
});

test('Retry sends it again', async () => {
  const { api } = await renderWithRejectedGoal();
  api.rejectionCode = null;

  await pressButton('Retry');

  expect(api.listRows('goal')).toMatchObject([{ title: GOAL_TITLE }]);
});

test('a retry that is rejected again says so and keeps the text', async () => {
  await renderWithRejectedGoal();

  await pressButton('Retry');

  expect(screen.getByText(/Still not synced/)).toBeOnTheScreen();
  expect(screen.getByText(GOAL_TITLE)).toBeOnTheScreen();
});

test.each([
  ['Discard change', 'Everything is synced'],
  ['Keep it', GOAL_TITLE],
])('answering Discard with "%s" shows "%s"', async (answer, expectedText) => {
  await renderWithRejectedGoal();

  await pressButton('Discard');
  await pressButton(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a change that the server has not answered cannot be discarded', async () => {
  const result = await renderWithFakes(<UnsyncedChangesScreen />);
  result.api.failRoute('/sync');
  await saveGoal(result);
  await result.syncNow();
  await result.syncNow();
  await result.syncNow();

  expect(screen.getByText(GOAL_TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
});
