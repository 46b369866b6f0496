import { act, fireEvent, screen } from '@testing-library/react-native';

import { SAVE_FAILURE_MESSAGE } from '../../../hooks/useSaveChange';
import { readRows } from '../../../sync/readRows';
import { pressButton } from '../../../testing/pressButton';
import { renderWithFakes, type RenderResult, waitForIdle } from '../../../testing/renderWithFakes';
import { buildEntry, buildUser, TODAY } from '../../../testing/rowBuilders';
import { JournalEntryScreen } from '../JournalEntryScreen';

const ENTRY = buildEntry({ text: 'Plan' });
const TOMBSTONE = { ...ENTRY, fields: null };
const REFLECTED_FIELDS = {
  reflection: 'You looked anyway.',
  reflectionRoot: 'financial_clarity',
  reflectionStatus: 'ready',
  reflectionSourceUpdatedAt: ENTRY.fields.updatedAt,
} as const;

function renderEntry(options: Parameters<typeof renderWithFakes>[1] = { rows: [ENTRY] }) {
  return renderWithFakes(<JournalEntryScreen />, { params: { entryId: ENTRY.id }, ...options });
}

function getEditor() {
  return screen.getByLabelText('Journal entry');
}

async function saveText(text: string): Promise<void> {
  fireEvent.changeText(getEditor(), text);
  fireEvent(getEditor(), 'blur');
  await waitForIdle();
}

async function leaveScreen(): Promise<void> {
  screen.unmount();
  await waitForIdle();
}

/** Returns a function that counts the controls and plain texts that were rendered again since this call. */
function trackRenders(): () => number {
  const listProps = () =>
    [...screen.getAllByRole('button'), ...screen.getAllByRole('text'), getEditor()].map(
      (element) => element.props,
    );
  const previousProps = new Set(listProps());
  return () => listProps().filter((props) => !previousProps.has(props)).length;
}

function readEntries({ getAccount }: RenderResult) {
  return readRows(getAccount().database.orm, 'journalEntry');
}

describe('writing', () => {
  test('saves text that was typed just before leaving', async () => {
    const app = await renderEntry({});

    fireEvent.changeText(getEditor(), 'A first line');
    await leaveScreen();

    expect(await readEntries(app)).toMatchObject([{ text: 'A first line', localDate: TODAY }]);
  });

  test('keeps the date on which a new entry was opened', async () => {
    const app = await renderEntry({});
    app.services.clock.advanceTime(24 * 60 * 60 * 1000);
    act(() => {
      app.services.appLifecycle.setState('active');
    });

    await saveText('After midnight');

    expect(await readEntries(app)).toMatchObject([{ localDate: TODAY }]);
  });

  test('does not save a blank entry', async () => {
    const app = await renderEntry({});

    await saveText(' \n');
    await leaveScreen();

    expect(await readEntries(app)).toEqual([]);
  });

  test('removes an emptied entry on leaving', async () => {
    const app = await renderEntry();

    await saveText('');
    await leaveScreen();

    expect(await readEntries(app)).toEqual([]);
  });

  test('keeps an entry that was only read', async () => {
    const app = await renderEntry();

    await leaveScreen();

    expect(await readEntries(app)).toMatchObject([{ text: 'Plan' }]);
  });

  test('shows the count near the limit', async () => {
    await renderEntry();

    await saveText('a'.repeat(9500));

    expect(screen.getByText('9,500 / 10,000')).toBeOnTheScreen();
  });

  test('blocks Reflect and shows the excess over the limit', async () => {
    await renderEntry();

    await saveText('a'.repeat(10_050));

    expect(screen.getByText('50 over')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reflect' })).toBeDisabled();
  });

  test('reports a failed write and keeps the text', async () => {
    const { services } = await renderEntry();
    services.databases.writeError = new Error('disk full');

    await saveText('Plan rent');

    expect(screen.getByText(SAVE_FAILURE_MESSAGE)).toBeOnTheScreen();
    expect(getEditor()).toHaveDisplayValue('Plan rent');
  });

  test('saves on Retry after a failed write', async () => {
    const app = await renderEntry();
    app.services.databases.writeError = new Error('disk full');
    await saveText('Plan rent');
    app.services.databases.writeError = null;

    await pressButton('Retry');

    expect(await readEntries(app)).toMatchObject([{ text: 'Plan rent' }]);
  });

  test('renders only the editor for a keystroke', async () => {
    await renderEntry({ rows: [buildEntry({ text: 'Plan', ...REFLECTED_FIELDS })] });
    fireEvent.changeText(getEditor(), 'Plan r');
    const getRenderCount = trackRenders();

    fireEvent.changeText(getEditor(), 'Plan re');

    expect(getEditor()).toHaveDisplayValue('Plan re');
    expect(getRenderCount()).toBe(1);
  });
});

describe('deletion', () => {
  test('keeps the entry when the dialog is cancelled', async () => {
    const app = await renderEntry();

    await pressButton('Delete entry');
    await pressButton('Cancel');

    expect(await readEntries(app)).toHaveLength(1);
  });

  test('deletes the entry and leaves after confirmation', async () => {
    const app = await renderEntry();

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await readEntries(app)).toEqual([]);
    expect(app.navigations).toMatchObject([{ type: 'GO_BACK' }]);
  });
});

describe('a change from another device', () => {
  test('replaces text that the member has not edited', async () => {
    const { receiveRows } = await renderEntry();

    await receiveRows([buildEntry({ text: 'Plan trip' })]);

    expect(getEditor()).toHaveDisplayValue('Plan trip');
  });

  test('does not replace text that the member has edited', async () => {
    const { receiveRows, syncNow } = await renderEntry();
    await saveText('Plan rent');
    await syncNow();

    await receiveRows([buildEntry({ text: 'Plan trip' })]);

    expect(getEditor()).toHaveDisplayValue('Plan rent');
  });

  test('stops Reflect from reading text that is not on screen', async () => {
    const app = await renderEntry();
    await saveText('Plan rent');
    await app.syncNow();
    await app.receiveRows([buildEntry({ text: 'Plan trip' })]);

    await pressButton('Reflect');

    expect(screen.getByText(/Changed on another device/)).toBeOnTheScreen();
    expect(app.api.listRequestBodies('/reflect')).toEqual([]);
  });

  test('leaves deleted text on screen, with a notice', async () => {
    const { receiveRows } = await renderEntry();

    await receiveRows([TOMBSTONE]);

    expect(getEditor()).toHaveDisplayValue('Plan');
    expect(screen.getByText(/Deleted on another device/)).toBeOnTheScreen();
  });
});

describe('Reflect', () => {
  test('sends the latest text before the request', async () => {
    const app = await renderEntry({});
    fireEvent.changeText(getEditor(), 'Just typed');

    await pressButton('Reflect');

    expect(app.api.listRows('journalEntry')).toMatchObject([
      { text: 'Just typed', reflectionStatus: 'pending' },
    ]);
  });

  test('shows that Wren is writing while the job is pending', async () => {
    await renderEntry({ rows: [buildEntry({ reflectionStatus: 'pending' })] });

    expect(screen.getByRole('progressbar', { name: 'Wren is writing' })).toBeOnTheScreen();
  });

  test('shows the reflection with its root', async () => {
    await renderEntry({ rows: [buildEntry(REFLECTED_FIELDS)] });

    expect(screen.getByText('You looked anyway.')).toBeOnTheScreen();
    expect(screen.getByText('Financial Clarity')).toBeOnTheScreen();
  });

  test('labels the reflection after an edit', async () => {
    await renderEntry({ rows: [buildEntry(REFLECTED_FIELDS)] });

    await saveText('Something else');

    expect(screen.getByText('Written for an earlier version')).toBeOnTheScreen();
  });

  test('reuses the request id on Retry', async () => {
    const app = await renderEntry();
    app.api.failRoute('/reflect');
    await pressButton('Reflect');

    await pressButton('Retry');

    const [firstBody] = app.api.listRequestBodies('/reflect');
    expect(app.api.listRequestBodies('/reflect')).toEqual([firstBody, firstBody]);
  });

  test('offers Retry for a failed job', async () => {
    const app = await renderEntry({ rows: [buildEntry({ reflectionStatus: 'failed' })] });

    await pressButton('Retry');

    expect(app.api.listRequestBodies('/reflect')).toMatchObject([{ entryId: ENTRY.id }]);
  });

  test('shows the support card and no coaching for a flagged entry', async () => {
    await renderEntry({ rows: [buildEntry({ ...REFLECTED_FIELDS, safetyFlag: true })] });

    expect(screen.getByRole('button', { name: 'Find support now' })).toBeOnTheScreen();
    expect(screen.queryByText('You looked anyway.')).not.toBeOnTheScreen();
  });

  test('opens the report form for the reflection', async () => {
    const app = await renderEntry({ rows: [buildEntry(REFLECTED_FIELDS)] });

    await pressButton('Report this');

    expect(app.navigations).toMatchObject([
      { name: 'ContentReport', params: { entity: 'journalEntry', entityId: ENTRY.id } },
    ]);
  });

  test('sends the request before asking for consent', async () => {
    const app = await renderEntry({ rows: [ENTRY, buildUser({ aiConsent: false })] });

    await pressButton('Reflect');

    expect(app.api.listRequestBodies('/reflect')).toHaveLength(1);
  });

  test('is disabled offline', async () => {
    await renderEntry({ rows: [ENTRY], isOnline: false });

    expect(screen.getByRole('button', { name: 'Reflect' })).toBeDisabled();
    expect(screen.getByText('Available when online.')).toBeOnTheScreen();
  });
});
