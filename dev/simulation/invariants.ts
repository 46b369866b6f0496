import assert from 'node:assert/strict';

import type { Row } from '../../frontend/src/api/types';
import { rows, syncItems } from '../../frontend/src/storage/schema';
import { readRows } from '../../frontend/src/sync/readRows';
import { type MemberHistory, splitWords } from './memberActions';
import type { SimulatedDevice } from './simulatedDevice';

interface ServerState {
  entries: Row<'journalEntry'>[];
  tasks: Row<'dayTask'>[];
}

function checkNoUnseenTextIsLost({ entries, tasks }: ServerState, history: MemberHistory): void {
  const texts = [...entries.map((entry) => entry.text), ...tasks.map((task) => task.note)];
  const storedWords = new Set(texts.flatMap(splitWords));
  const lostWords = [...history.typedWords].filter(
    (word) => !storedWords.has(word) && !history.discardedWords.has(word),
  );
  assert.deepEqual(lostWords, [], `Typed words were lost: ${lostWords.join(', ')}`);
}

function checkNothingIsStoredTwice({ entries }: ServerState): void {
  const texts = entries.map((entry) => entry.text);
  const repeatedTexts = texts.filter((text, index) => texts.indexOf(text) !== index);
  assert.deepEqual(repeatedTexts, [], `Texts are stored twice: ${repeatedTexts.join(' | ')}`);
}

function checkNothingDeletedReturns({ entries }: ServerState, history: MemberHistory): void {
  const returnedEntries = entries.filter(({ id }) => history.deletedEntryIds.has(id));
  assert.deepEqual(returnedEntries, [], 'A deleted entry returned');
}

function checkNoResultIsUndone({ entries, tasks }: ServerState, history: MemberHistory): void {
  const undoneRows = [
    ...tasks.filter(({ id, completedAt }) => history.completedTaskIds.has(id) && !completedAt),
    ...entries.filter(({ id, reflection }) => history.reflectedEntryIds.has(id) && !reflection),
  ];
  assert.deepEqual(undoneRows, [], 'A completion or a reflection was undone');
}

function checkNoLockedTextIsSent({ tasks }: ServerState): void {
  const leakedTasks = tasks.filter(
    ({ dayNumber, title, body }) => dayNumber > 3 && (title ?? body),
  );
  assert.deepEqual(leakedTasks, [], 'A free member received locked task text');
}

async function readAllRows({ database }: SimulatedDevice) {
  const storedRows = await database.orm.select().from(rows).orderBy(rows.entity, rows.id);
  // A tombstone's lastUpdatedAt depends on which revision its device held.
  return storedRows.map((row) => ({ ...row, lastUpdatedAt: null }));
}

/** serverCopy is a new device that has pulled everything and changed nothing. */
export async function checkInvariants(
  devices: SimulatedDevice[],
  serverCopy: SimulatedDevice,
  history: MemberHistory,
): Promise<void> {
  const { orm } = serverCopy.database;
  const state = {
    entries: await readRows(orm, 'journalEntry'),
    tasks: await readRows(orm, 'dayTask'),
  };
  checkNoUnseenTextIsLost(state, history);
  checkNothingIsStoredTwice(state);
  checkNothingDeletedReturns(state, history);
  checkNoResultIsUndone(state, history);
  checkNoLockedTextIsSent(state);
  assert.equal((await readRows(orm, 'user')).length, 1, "Another account's row was received");

  for (const device of devices) {
    assert.deepEqual(await device.database.orm.select().from(syncItems), []);
    assert.deepEqual(await readAllRows(device), await readAllRows(serverCopy));
  }
}
