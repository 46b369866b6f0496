import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildGoal, buildGoalStep } from '../../../testing/rowBuilders';
import { NextGoalStep } from '../NextGoalStep';

const ROWS = [
  buildGoal(),
  buildGoalStep({ id: 'first', order: 0, text: 'Walk' }),
  buildGoalStep({ id: 'second', order: 1, text: 'Jog' }),
];

async function pressCheckbox(): Promise<void> {
  fireEvent.press(screen.getByRole('checkbox'));
  await waitForIdle();
}

test('renders nothing when every step is done', async () => {
  await renderWithFakes(<NextGoalStep />, { rows: [buildGoal(), buildGoalStep({ done: true })] });

  expect(screen.queryByText('Toward your goal')).not.toBeOnTheScreen();
});

test('never offers a step of a flagged goal', async () => {
  await renderWithFakes(<NextGoalStep />, {
    rows: [buildGoal({ stepsStatus: 'flagged' }), buildGoalStep()],
  });

  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

test('the following step appears after a tick', async () => {
  await renderWithFakes(<NextGoalStep />, { rows: ROWS });

  await pressCheckbox();

  expect(await screen.findByRole('checkbox', { name: 'Jog' })).not.toBeChecked();
});

test('a second tap undoes the tick and leaves the following step alone', async () => {
  const { api } = await renderWithFakes(<NextGoalStep />, { rows: ROWS });

  await pressCheckbox();
  await pressCheckbox();

  expect(api.listRows('goalStep')).toMatchObject([{ done: false }, { done: false }]);
});
