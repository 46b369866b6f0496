import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildReport } from '../../../testing/rowBuilders';
import { PathReviewScreen } from '../PathReviewScreen';
import { buildPathOnDay, DONE_YESTERDAY } from './pathFixtures';

function renderReview(currentDayNumber = 31) {
  const pathRows = buildPathOnDay(currentDayNumber, {
    1: { ...DONE_YESTERDAY, note: 'Quicker than I thought.' },
    8: { note: 'Halfway there.' },
  });
  const options = { rows: [buildReport(), ...pathRows], params: { pathId: 'path-1' } };
  return renderWithFakes(<PathReviewScreen />, options);
}

test('quotes the assessment that led to the path', async () => {
  await renderReview();

  expect(screen.getByText('“I pick one up and make tea instead.”')).toBeOnTheScreen();
});

test('lists a done task with its note', async () => {
  await renderReview();

  expect(screen.getByRole('button', { name: 'Task 1' })).toHaveTextContent(
    /Quicker than I thought/,
  );
});

test('shows the note of a locked day without its title', async () => {
  await renderReview();

  expect(screen.getByText('“Halfway there.”')).toBeOnTheScreen();
  expect(screen.queryByText('Task 8')).not.toBeOnTheScreen();
});

test('keeps a task as a daily habit under an edited name', async () => {
  const { user, api } = await renderReview();

  await pressButton('Keep one as a habit');
  await user.press(screen.getByLabelText('Task 1'));
  fireEvent.changeText(screen.getByLabelText('Habit name'), ' Check my balance ');
  await pressButton('Save habit');

  expect(api.listRows('habit')).toMatchObject([
    { name: 'Check my balance', weekdays: [0, 1, 2, 3, 4, 5, 6] },
  ]);
});

test('offers no new assessment while the path is in progress', async () => {
  await renderReview(9);

  expect(screen.getByRole('heading', { name: '1 task so far' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start a new assessment' })).not.toBeOnTheScreen();
});
