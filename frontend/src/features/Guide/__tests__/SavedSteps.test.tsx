import { screen, waitFor } from '@testing-library/react-native';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildSavedStep } from '../../../testing/rowBuilders';
import { SavedSteps } from '../SavedSteps';

const rows = [buildSavedStep({ text: 'Open one letter.' })];

test('renders nothing without a step to do', async () => {
  await renderWithFakes(<SavedSteps />, { rows: [buildSavedStep({ status: 'done' })] });

  expect(screen.queryByRole('heading')).toBeNull();
});

test('a ticked step stays checked for a moment, then leaves', async () => {
  const { user } = await renderWithFakes(<SavedSteps />, { rows });

  await user.press(screen.getByRole('checkbox', { name: 'Open one letter.' }));
  await waitForIdle();

  expect(screen.getByRole('checkbox')).toBeChecked();
  await waitFor(() => {
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});

test('a second tap undoes the tick', async () => {
  const { api, user, syncNow } = await renderWithFakes(<SavedSteps />, { rows });
  await user.press(screen.getByRole('checkbox'));

  await user.press(screen.getByRole('checkbox'));
  await syncNow();

  expect(api.listRows('savedStep')).toMatchObject([{ status: 'saved' }]);
});

test('stores a dismissal', async () => {
  const { api, user, syncNow } = await renderWithFakes(<SavedSteps />, { rows });

  await user.press(screen.getByRole('button', { name: 'Dismiss: Open one letter.' }));
  await syncNow();

  expect(api.listRows('savedStep')).toMatchObject([{ status: 'dismissed' }]);
});
