import { fireEvent, screen } from '@testing-library/react-native';

import type { RowInput } from '../../../../../dev/app/fakes/InMemoryApi';
import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import {
  buildGoal,
  buildGoalStep,
  buildUser,
  SUBSCRIBER_FIELDS,
} from '../../../testing/rowBuilders';
import { GoalScreen } from '../GoalScreen';

const STEP = buildGoalStep({ text: 'Walk the route' });

function renderGoal(rows: RowInput[] = [], isOnline = true) {
  return renderWithFakes(<GoalScreen />, {
    rows: [buildUser(SUBSCRIBER_FIELDS), buildGoal(), ...rows],
    params: { goalId: 'goal-1' },
    isOnline,
  });
}

describe('Make steps', () => {
  test('shows that Wren is working', async () => {
    await renderGoal();

    await pressButton('Make steps');

    expect(screen.getByRole('progressbar', { name: 'Wren is making steps' })).toBeOnTheScreen();
  });

  test('the steps replace the indicator when they arrive', async () => {
    const { receiveRows } = await renderGoal([buildGoal({ stepsStatus: 'pending' })]);

    await receiveRows([buildGoal({ stepsStatus: 'ready' }), STEP]);

    expect(screen.getByRole('checkbox', { name: 'Walk the route' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
  });

  test('a retry after a lost response repeats the request id', async () => {
    const { api } = await renderGoal();
    const restoreRoute = api.failRoute('/goal-steps');
    await pressButton('Make steps');
    restoreRoute();

    await pressButton('Retry');

    const [firstBody, secondBody] = api.listRequestBodies('/goal-steps');
    expect(secondBody).toEqual({ ...(firstBody as object), goalId: 'goal-1' });
  });

  test('a failed job says so', async () => {
    await renderGoal([buildGoal({ stepsStatus: 'failed' })]);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't make steps this time/);
  });

  test('a flagged goal shows the support card and offers no steps', async () => {
    await renderGoal([buildGoal({ stepsStatus: 'flagged' })]);

    expect(screen.getByRole('button', { name: 'Find support now' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /step/ })).not.toBeOnTheScreen();
  });

  test('a dismissed support card returns when the goal is flagged again', async () => {
    const { receiveRows } = await renderGoal([buildGoal({ stepsStatus: 'flagged' })]);
    await pressButton("That's not what I meant");

    await pressButton('Make steps');
    await receiveRows([buildGoal({ stepsStatus: 'flagged' })]);

    expect(screen.getByRole('button', { name: 'Find support now' })).toBeOnTheScreen();
  });

  test('is disabled offline', async () => {
    await renderGoal([], false);

    expect(screen.getByRole('button', { name: 'Make steps' })).toBeDisabled();
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
  });

  test('opens the Paywall after the subscription has expired', async () => {
    const { api, navigations } = await renderGoal([buildUser({ subscriptionStatus: 'expired' })]);
    api.failRoute('/goal-steps', { status: 402, code: 'subscription_required' });

    await pressButton('Make steps');

    expect(navigations).toMatchObject([{ name: 'Paywall', params: { reason: 'goals' } }]);
  });

  test('its steps can be reported', async () => {
    const { navigations } = await renderGoal([buildGoal({ stepsStatus: 'ready' }), STEP]);

    await pressButton('Report this');

    expect(navigations).toMatchObject([
      { name: 'ContentReport', params: { entity: 'goal', entityId: 'goal-1' } },
    ]);
  });
});

describe('editing', () => {
  test('a step added offline comes last', async () => {
    await renderGoal([STEP], false);
    await pressButton('Add a step');
    fireEvent.changeText(screen.getByLabelText('Step'), 'Buy shoes');

    await pressButton('Save step');

    expect(screen.getAllByRole('checkbox')[1]).toHaveAccessibleName('Buy shoes');
  });

  test('the text of a step that was removed during its edit is saved as a new step', async () => {
    const { api, receiveRows } = await renderGoal([STEP]);
    await pressButton('Edit step: Walk the route');
    fireEvent.changeText(screen.getByLabelText('Step'), 'Jog the route');
    await receiveRows([{ ...STEP, fields: null }]);

    await pressButton('Save step');

    expect(api.listRows('goalStep')).toMatchObject([{ goalId: 'goal-1', text: 'Jog the route' }]);
  });

  test('a confirmed delete removes the step', async () => {
    const { api } = await renderGoal([STEP]);
    await pressButton('Edit step: Walk the route');

    await pressButton('Delete step');
    await pressButton('Delete step');

    expect(api.listRows('goalStep')).toEqual([]);
  });

  test('the target date can be removed', async () => {
    const { api } = await renderGoal([buildGoal({ targetDate: '2027-04-01' })]);
    await pressButton('Edit goal');

    await pressButton('Remove target date');
    await pressButton('Save goal');

    expect(api.listRows('goal')).toMatchObject([{ targetDate: null }]);
  });

  test('says so when another device deletes the goal', async () => {
    const { receiveRows } = await renderGoal();

    await receiveRows([{ entity: 'goal', id: 'goal-1', fields: null }]);

    expect(screen.getByText('This goal was deleted.')).toBeOnTheScreen();
  });
});
