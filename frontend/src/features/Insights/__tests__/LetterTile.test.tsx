import { screen } from '@testing-library/react-native';

import { renderWithFakes } from '../../../testing/renderWithFakes';
import {
  buildEntry,
  buildHabitLog,
  buildLetter,
  buildPath,
  buildTask,
  buildUser,
  SUBSCRIBER_FIELDS,
  TODAY,
} from '../../../testing/rowBuilders';
import { LetterTile } from '../LetterTile';

const LETTER = buildLetter();

test('opens the latest letter', async () => {
  const olderLetter = buildLetter({ id: 'older', weekStart: '2027-02-22', title: 'Older' });
  const app = await renderWithFakes(<LetterTile />, { rows: [LETTER, olderLetter] });

  await app.user.press(screen.getByRole('button', { name: /You stopped guessing/ }));

  expect(app.navigations).toMatchObject([{ name: 'Letter', params: { letterId: LETTER.id } }]);
});

test('shows the empty message to a subscriber without letters', async () => {
  await renderWithFakes(<LetterTile />, { rows: [buildUser(SUBSCRIBER_FIELDS)] });

  expect(screen.getByText('Do a task this week to get a letter.')).toBeOnTheScreen();
});

test.each([
  ['a done task', [buildPath(), buildTask({ completedOn: TODAY })]],
  ['a ticked habit', [buildHabitLog('habit-1', TODAY)]],
  ['a journal entry', [buildEntry({ localDate: TODAY })]],
])('says when the first letter comes after %s this week', async (_name, rows) => {
  await renderWithFakes(<LetterTile />, { rows: [buildUser(SUBSCRIBER_FIELDS), ...rows] });

  expect(await screen.findByText('Your first one comes on Monday.')).toBeOnTheScreen();
});

test('opens the Paywall for a non-subscriber without letters', async () => {
  const app = await renderWithFakes(<LetterTile />);

  await app.user.press(screen.getByRole('button', { name: /Weekly letter/ }));

  expect(app.navigations).toMatchObject([{ name: 'Paywall', params: { reason: 'letters' } }]);
});
