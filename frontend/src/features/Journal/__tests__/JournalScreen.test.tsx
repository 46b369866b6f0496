import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithFakes, waitForIdle } from '../../../testing/renderWithFakes';
import { buildEntry, TODAY } from '../../../testing/rowBuilders';
import { JournalScreen } from '../JournalScreen';

const BILL_ENTRY = buildEntry({ id: 'bill', text: 'Paid the gas bill.' });
const CAFE_ENTRY = buildEntry({ id: 'cafe', text: 'I didn’t like the café.' });

async function searchEntries(query: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Search entries'), query);
  await waitForIdle();
}

test('shows the empty state without entries', async () => {
  await renderWithFakes(<JournalScreen />);

  expect(screen.getByText('Nothing written yet.')).toBeOnTheScreen();
});

test('opens each new entry with its own id', async () => {
  const { user, navigations } = await renderWithFakes(<JournalScreen />);

  await user.press(screen.getByRole('button', { name: 'New entry' }));
  await user.press(screen.getByRole('button', { name: 'New entry' }));

  expect(navigations).toMatchObject([{ name: 'JournalEntry' }, { name: 'JournalEntry' }]);
  expect(navigations[0]?.params).not.toEqual(navigations[1]?.params);
});

test('shows one heading for the entries of a date', async () => {
  await renderWithFakes(<JournalScreen />, { rows: [BILL_ENTRY, CAFE_ENTRY] });

  expect(screen.getAllByRole('heading', { name: 'Today' })).toHaveLength(1);
});

test('opens the pressed entry', async () => {
  const { user, navigations } = await renderWithFakes(<JournalScreen />, { rows: [BILL_ENTRY] });

  await user.press(screen.getByRole('button', { name: /gas bill/ }));

  expect(navigations).toMatchObject([{ name: 'JournalEntry', params: { entryId: 'bill' } }]);
});

test('searches offline, ignoring case, accents and curly quotes', async () => {
  await renderWithFakes(<JournalScreen />, { rows: [BILL_ENTRY, CAFE_ENTRY], isOnline: false });

  await searchEntries(" CAFE  didn't ");

  expect(screen.getByText(/café/)).toBeOnTheScreen();
  expect(screen.queryByText(/gas bill/)).not.toBeOnTheScreen();
});

test('says when no entry matches', async () => {
  await renderWithFakes(<JournalScreen />, { rows: [BILL_ENTRY] });

  await searchEntries('100%');

  expect(screen.getByText('No entries found')).toBeOnTheScreen();
});

test('restores the list when the search is cleared', async () => {
  const { user } = await renderWithFakes(<JournalScreen />, { rows: [BILL_ENTRY] });
  await searchEntries('trip');

  await user.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText(/gas bill/)).toBeOnTheScreen();
});

test('labels a conflict copy', async () => {
  await renderWithFakes(<JournalScreen />, { rows: [buildEntry({ conflictSourceId: 'other' })] });

  expect(screen.getByText('Saved from another device')).toBeOnTheScreen();
});

test('lists and marks an over-limit draft that has no row', async () => {
  const target = { entity: 'journalEntry', id: 'long', localDate: TODAY };
  const drafts = { 'journalEntry:long': { target, text: 'a'.repeat(10_050), baseText: null } };

  await renderWithFakes(<JournalScreen />, { drafts });

  expect(screen.getByText('Too long to sync')).toBeOnTheScreen();
});
