import { screen } from '@testing-library/react-native';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import {
  buildGoal,
  buildGoalStep,
  buildUser,
  SUBSCRIBER_FIELDS,
} from '../../../testing/rowBuilders';
import { GoalsSection } from '../GoalsSection';

test('shows the empty state', async () => {
  await renderWithFakes(<GoalsSection />);

  expect(screen.getByText('Add a goal of your own.')).toBeOnTheScreen();
});

test('Add goal opens the Paywall for a free member', async () => {
  const { user, navigations } = await renderWithFakes(<GoalsSection />);

  await user.press(screen.getByRole('button', { name: 'Add goal' }));

  expect(navigations).toMatchObject([{ name: 'Paywall', params: { reason: 'goals' } }]);
});

test('an existing goal opens after the subscription has expired', async () => {
  const rows = [buildUser({ subscriptionStatus: 'expired' }), buildGoal(), buildGoalStep()];
  const { user, navigations } = await renderWithFakes(<GoalsSection />, { rows });

  await user.press(screen.getByRole('button', { name: 'Run a 5k, 0 of 1 step done' }));

  expect(navigations).toMatchObject([{ name: 'Goal', params: { goalId: 'goal-1' } }]);
});

test('saving a new goal opens it', async () => {
  const rows = [buildUser(SUBSCRIBER_FIELDS)];
  const { user, api, navigations } = await renderWithFakes(<GoalsSection />, { rows });
  await user.press(screen.getByRole('button', { name: 'Add goal' }));
  await user.paste(screen.getByLabelText('Title'), 'Run a 5k');

  await user.press(screen.getByRole('button', { name: 'Save goal' }));
  await waitForIdle();

  const [goal] = api.listRows('goal');
  expect(goal).toMatchObject({ title: 'Run a 5k', targetDate: null });
  expect(navigations).toMatchObject([{ name: 'Goal', params: { goalId: goal?.id } }]);
});
