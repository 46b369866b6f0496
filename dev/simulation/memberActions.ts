import { getLocalDate } from '../../frontend/src/domain/calendarDate';
import { readRows } from '../../frontend/src/sync/readRows';
import { saveChange } from '../../frontend/src/sync/saveChange';
import { createTextEditor, type TextTarget } from '../../frontend/src/sync/textEditor';
import type { SeededRandom } from './random';
import type { SimulatedDevice } from './simulatedDevice';

const FREE_DAY_COUNT = 3;
// Few entries and dates, so that devices often change the same row.
const MAX_ENTRY_COUNT = 3;
const LOG_DATES = ['2027-01-01', '2027-01-02'];

/** What the member did, which the invariants are checked against. */
export class MemberHistory {
  readonly typedWords = new Set<string>();
  /** Words that the member removed while an editor showed them. */
  readonly discardedWords = new Set<string>();
  readonly deletedEntryIds = new Set<string>();
  readonly completedTaskIds = new Set<string>();
  readonly reflectedEntryIds = new Set<string>();
}

export interface ActionContext {
  device: SimulatedDevice;
  history: MemberHistory;
  random: SeededRandom;
}

export function splitWords(text: string | null): string[] {
  return text?.split(/\s+/).filter(Boolean) ?? [];
}

async function readFreeTasks(device: SimulatedDevice) {
  return readRows(device.database.orm, 'dayTask', { limit: FREE_DAY_COUNT });
}

function openEditor(device: SimulatedDevice, target: TextTarget, text: string | null): void {
  const editor = createTextEditor(device, target, text);
  device.openEditor = { editor, target, words: splitWords(text) };
}

async function openEntry({ device, random }: ActionContext): Promise<void> {
  // Sorted by text, because ids and times differ between runs of one seed.
  const entries = (await readRows(device.database.orm, 'journalEntry')).sort((first, second) =>
    first.text.localeCompare(second.text),
  );
  const entry = entries[random.drawInteger(Math.max(entries.length, MAX_ENTRY_COUNT))];
  const id = entry?.id ?? device.createId();
  const localDate = entry?.localDate ?? getLocalDate(device.clock.getCurrentTime());
  openEditor(device, { entity: 'journalEntry', id, localDate }, entry?.text ?? null);
}

async function openNote({ device, random }: ActionContext): Promise<void> {
  const task = random.drawItem(await readFreeTasks(device));
  if (task) openEditor(device, { entity: 'dayTask', id: task.id }, task.note);
}

async function typeWord({ device, history }: ActionContext): Promise<void> {
  if (!device.openEditor) return;
  const { editor, words } = device.openEditor;
  const word = `word${history.typedWords.size}`;
  history.typedWords.add(word);
  words.push(word);
  await editor.saveText(words.join(' '));
}

async function removeWord({ device, history }: ActionContext): Promise<void> {
  if (!device.openEditor || device.openEditor.words.length < 2) return;
  const { editor, words } = device.openEditor;
  for (const word of words.splice(0, 1)) history.discardedWords.add(word);
  await editor.saveText(words.join(' '));
}

async function deleteEntry({ device, history }: ActionContext): Promise<void> {
  if (device.openEditor?.target.entity !== 'journalEntry') return;
  const { editor, target, words } = device.openEditor;
  for (const word of words) history.discardedWords.add(word);
  history.deletedEntryIds.add(target.id);
  device.openEditor = null;
  await editor.deleteRow();
}

async function changeTask({ device, history, random }: ActionContext): Promise<void> {
  const task = random.drawItem(await readFreeTasks(device));
  if (!task) return;
  const now = device.clock.getCurrentTime();
  const isCompletion = random.drawChance(50);
  const fields = isCompletion
    ? { completedAt: now.toISOString(), completedOn: getLocalDate(now) }
    : { skippedOn: getLocalDate(now) };
  if (isCompletion) history.completedTaskIds.add(task.id);
  await saveChange(device, { entity: 'dayTask', id: task.id, fields });
}

async function logHabit({ device, random }: ActionContext): Promise<void> {
  const habit = random.drawItem(await readRows(device.database.orm, 'habit', { limit: 1 }));
  const date = random.drawItem(LOG_DATES);
  if (!habit || !date) return;
  const fields = { habitId: habit.id, date, done: random.drawChance(50) };
  await saveChange(device, { entity: 'habitLog', id: `${habit.id}:${date}`, fields });
}

/** An action that is listed several times is drawn that many times as often. */
export const MEMBER_ACTIONS = [
  ...[typeWord, typeWord, typeWord, typeWord, typeWord, typeWord],
  ...[openEntry, openEntry, openEntry],
  ...[openNote, removeWord, deleteEntry, changeTask, logHabit],
];
