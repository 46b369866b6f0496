import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { TODAY } from '../../../testing/rowBuilders';
import { TaskDetailScreen } from '../TaskDetailScreen';
import { buildPathOnDay, DONE_YESTERDAY, findTask, resumeAt } from './pathFixtures';

function renderTask(dayNumber: number, rows: ReturnType<typeof buildPathOnDay>) {
  return renderWithFakes(<TaskDetailScreen />, {
    rows,
    params: { taskId: `path-1-day-${dayNumber}` },
  });
}

async function enterNote(text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), text);
  fireEvent(screen.getByLabelText('Note (optional)'), 'blur');
  await waitForIdle();
}

test('a missed task is completed with the current time and date', async () => {
  const { api, services } = await renderTask(2, buildPathOnDay(3));

  await pressButton('Mark done');

  const completedAt = services.clock.getCurrentTime().toISOString();
  expect(findTask(api, 2)).toMatchObject({ completedAt, completedOn: TODAY });
});

test('Mark done plays the success haptic', async () => {
  const { services } = await renderTask(1, buildPathOnDay(1));

  await pressButton('Mark done');

  expect(services.haptics.playedEffects).toEqual(['success']);
});

test.each([
  { label: 'Too big today', expectedText: 'Find one payment date.' },
  { label: 'Not for me', expectedText: 'Write the date on paper.' },
])('$label replaces the instructions and their done-when', async ({ label, expectedText }) => {
  await renderTask(1, buildPathOnDay(1));

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('One date is saved.')).not.toBeOnTheScreen();
});

test('a chosen variant can be reversed', async () => {
  await renderTask(1, buildPathOnDay(1, { 1: { variant: 'alternative' } }));

  await pressButton('Show full task');

  expect(screen.getByText('One date is saved.')).toBeOnTheScreen();
});

test('the suggested two-minute version can be declined', async () => {
  await renderTask(3, buildPathOnDay(3));

  await pressButton('Show full task');

  expect(screen.getByText('One date is saved.')).toBeOnTheScreen();
});

test('the suggested version stays on screen across midnight', async () => {
  const result = await renderTask(3, buildPathOnDay(3));

  await resumeAt(result, '2027-03-11', '00:01');

  expect(screen.getByText('Find one payment date.')).toBeOnTheScreen();
});

test('one tap rates a done task', async () => {
  const { user, api } = await renderTask(1, buildPathOnDay(2, { 1: DONE_YESTERDAY }));

  await user.press(screen.getByRole('radio', { name: 'About right' }));
  await waitForIdle();

  expect(findTask(api, 1)?.difficulty).toBe('aboutRight');
});

test('a note is saved on blur', async () => {
  const { api, syncNow } = await renderTask(1, buildPathOnDay(1));

  await enterNote('Easier than I feared.');
  await syncNow();

  expect(findTask(api, 1)?.note).toBe('Easier than I feared.');
});

test('an over-limit note keeps its text and says how much is over', async () => {
  await renderTask(1, buildPathOnDay(1));

  await enterNote('a'.repeat(1005));

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('a'.repeat(1005));
  expect(screen.getByText('5 over')).toBeOnTheScreen();
});

test('a completed paid task stays readable without a subscription', async () => {
  await renderTask(8, buildPathOnDay(9, { 8: DONE_YESTERDAY }));

  expect(screen.getByText('Put the next payment date in your calendar.')).toBeOnTheScreen();
});

test('a locked task shows its note without its text', async () => {
  await renderTask(8, buildPathOnDay(9, { 8: { note: 'Halfway there.' } }));

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Halfway there.');
  expect(screen.queryByText('Task 8')).not.toBeOnTheScreen();
});
