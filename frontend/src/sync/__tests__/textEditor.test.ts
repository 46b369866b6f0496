import { selectValue } from '../../storage/keyValueQueries';
import { drafts } from '../../storage/schema';
import { createSyncDevice } from '../../testing/createSyncDevice';
import { buildEntry, TODAY } from '../../testing/rowBuilders';
import { syncAccount } from '../syncAccount';
import { createTextEditor, getTextDraftKey } from '../textEditor';

const TARGET = { entity: 'journalEntry', id: 'entry-1', localDate: TODAY } as const;

async function openEditor(loadedText: string | null) {
  const device = await createSyncDevice(loadedText ? [buildEntry({ text: loadedText })] : []);
  return { ...device, editor: createTextEditor(device.context, TARGET, loadedText) };
}

test('replaces its unsent item and keeps the older baseText', async () => {
  const { editor, readQueue } = await openEditor('Plan');

  await editor.saveText('Plan r');
  await editor.saveText('Plan rent');

  expect(await readQueue()).toMatchObject([{ fields: { text: 'Plan rent' }, baseText: 'Plan' }]);
});

test('never changes an item that was sent', async () => {
  const { context, editor, readQueue, server } = await openEditor('Plan');
  await editor.saveText('Plan r');
  server.failRoute('/sync');
  await syncAccount(context).catch(() => undefined);

  await editor.saveText('Plan rent');

  expect(await readQueue()).toMatchObject([
    { fields: { text: 'Plan r' }, baseText: 'Plan' },
    { fields: { text: 'Plan rent' }, baseText: 'Plan r' },
  ]);
});

test('sends the loaded text as baseText after the stored text changed', async () => {
  const { context, editor, readQueue, server } = await openEditor('Plan');
  server.putRows([buildEntry({ text: 'Plan trip' })]);
  await syncAccount(context);

  await editor.saveText('Plan rent');

  expect(await readQueue()).toMatchObject([{ baseText: 'Plan' }]);
});

test('keeps its baseText when a write fails', async () => {
  const { databases, editor, readQueue } = await openEditor('Plan');
  databases.writeError = new Error('disk full');
  await editor.saveText('Plan r').catch(() => undefined);
  databases.writeError = null;

  await editor.saveText('Plan rent');

  expect(await readQueue()).toMatchObject([{ baseText: 'Plan' }]);
});

test('does not queue a blank entry', async () => {
  const { editor, readQueue } = await openEditor(null);

  await editor.saveText(' \n');

  expect(await readQueue()).toEqual([]);
});

test('keeps over-limit text whole as a draft', async () => {
  const { editor, orm } = await openEditor(null);

  await editor.saveText('a'.repeat(10_050));

  const draft = await selectValue(orm, drafts, getTextDraftKey(TARGET));
  expect(draft).toMatchObject({ text: 'a'.repeat(10_050) });
});

test('does not queue over-limit text', async () => {
  const { editor, readQueue } = await openEditor(null);

  await editor.saveText('a'.repeat(10_001));

  expect(await readQueue()).toEqual([]);
});

test('removes the draft once the text fits', async () => {
  const { editor, orm } = await openEditor(null);
  await editor.saveText('a'.repeat(10_001));

  await editor.saveText('a'.repeat(10_000));

  expect(await selectValue(orm, drafts, getTextDraftKey(TARGET))).toBeNull();
});

test('sends the text that it showed with a deletion', async () => {
  const { editor, readQueue } = await openEditor('Plan');

  await editor.deleteRow();

  expect(await readQueue()).toMatchObject([{ op: 'delete', baseText: 'Plan' }]);
});
