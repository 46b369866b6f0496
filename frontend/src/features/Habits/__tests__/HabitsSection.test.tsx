import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes } from '../../../testing/renderWithFakes';
import { buildHabit } from '../../../testing/rowBuilders';
import { HabitsSection } from '../HabitsSection';

const EDIT_WALK = /^Edit Walk/;

async function startNewHabit(name: string) {
  const fakes = await renderWithFakes(<HabitsSection />);
  await pressButton('Add habit');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  return fakes;
}

test('saves a new habit with a trimmed name, its weekdays and its reminder', async () => {
  const { api, user } = await startNewHabit(' Stretch ');
  await user.press(screen.getByRole('checkbox', { name: 'Sunday' }));
  await pressButton('Reminder, Off');
  fireEvent(screen.getByLabelText('Choose a time'), 'change', new Date(2027, 2, 10, 18, 30));

  await pressButton('Save habit');

  expect(api.listRows('habit')).toMatchObject([
    { name: 'Stretch', weekdays: [1, 2, 3, 4, 5, 6], reminderTime: '18:30' },
  ]);
});

test('a pasted line break becomes a space', async () => {
  await startNewHabit('Stretch\r\nfirst');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch first');
});

test('two taps on Save create one habit', async () => {
  const { api } = await startNewHabit('Stretch');

  fireEvent.press(screen.getByRole('button', { name: 'Save habit' }));
  await pressButton('Save habit');

  expect(api.listRows('habit')).toHaveLength(1);
});

test('refuses a 61-character name and keeps all of it', async () => {
  await startNewHabit('a'.repeat(61));

  await pressButton('Save habit');

  expect(screen.getByText('Shorten this to 60 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(61));
});

test('a failed write keeps the sheet open with its text', async () => {
  const { services } = await startNewHabit('Stretch');
  services.databases.writeError = new Error('database or disk is full');

  await pressButton('Save habit');

  expect(screen.getByRole('alert', { name: /Couldn't save on this phone/ })).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch');
});

test('"Keep writing" after Close returns to the typed name', async () => {
  await startNewHabit('Stretch');

  await pressButton('Close');
  await pressButton('Keep writing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Stretch');
});

test('does not ask for permission for a habit without a reminder', async () => {
  const { services } = await startNewHabit('Stretch');

  await pressButton('Save habit');

  expect(services.pushService.calls).toEqual([]);
});

test('keeps the reminder and explains it when permission is denied', async () => {
  const { services } = await startNewHabit('Stretch');
  services.pushService.promptResult = 'denied';
  await pressButton('Reminder, Off');

  await pressButton('Save habit');

  expect(screen.getByRole('button', { name: /^Edit Stretch.*8:00/ })).toBeOnTheScreen();
  expect(screen.getByText(/Reminders are off until/)).toBeOnTheScreen();
});

test('offers permission for a reminder that was set on another device', async () => {
  const rows = [buildHabit({ reminderTime: '08:00' })];
  const { services } = await renderWithFakes(<HabitsSection />, { rows });

  await pressButton('Turn on');

  expect(services.pushService.permission).toBe('granted');
});

test("an edit keeps another device's change to a different field", async () => {
  const { api, receiveRows } = await renderWithFakes(<HabitsSection />, { rows: [buildHabit()] });
  await pressButton(EDIT_WALK);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Run');
  await receiveRows([buildHabit({ weekdays: [0] })]);

  await pressButton('Save habit');

  expect(api.listRows('habit')).toMatchObject([{ name: 'Run', weekdays: [0] }]);
});

test('a confirmed delete in the sheet archives the habit', async () => {
  const { api } = await renderWithFakes(<HabitsSection />, { rows: [buildHabit()] });
  await pressButton(EDIT_WALK);

  await pressButton('Delete habit');
  expect(screen.getByText('Delete this habit?')).toBeOnTheScreen();
  await pressButton('Delete habit');

  expect(api.listRows('habit')).toMatchObject([{ archived: true }]);
});

test('ticks the oldest of the last 7 days', async () => {
  const { api, user, syncNow } = await renderWithFakes(<HabitsSection />, { rows: [buildHabit()] });
  await pressButton(/^Last 7 days of Walk/);

  await user.press(screen.getByRole('checkbox', { name: 'Thursday 4 March' }));
  await syncNow();

  expect(api.listRows('habitLog')).toMatchObject([{ date: '2027-03-04', done: true }]);
});
