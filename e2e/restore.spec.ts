import { BACKEND_DIRECTORY, PYTHON_PATH } from '../dev/paths';
import { runCommand } from '../dev/runCommand';
import { createTestEnvironment } from '../dev/stack/testStackConfig';
import { expect, test } from './support/fixtures';
import { createHabit } from './support/habitSteps';
import {
  fetchEntryTexts,
  getEditor,
  getEntryCard,
  leaveEntry,
  openEntry,
  openJournal,
  startEntry,
} from './support/journalSteps';

// The tables that these tests write after the backup, parents first.
const TABLE_NAMES = ['habits', 'journal_entries', 'applied_sync_items'];
const EXECUTE_SQL = `
import os, sys, psycopg
with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
    connection.execute(sys.argv[1])
`;

function runPython(commandArguments: string[]): Promise<void> {
  const options = { cwd: BACKEND_DIRECTORY, env: createTestEnvironment() };
  return runCommand(PYTHON_PATH, commandArguments, options);
}

function executeSql(statements: string[]): Promise<void> {
  return runPython(['-c', EXECUTE_SQL, statements.join(';')]);
}

function writeBackup(userId: string): Promise<void> {
  return executeSql([
    'DROP SCHEMA IF EXISTS backup CASCADE',
    'CREATE SCHEMA backup',
    `CREATE TABLE backup.users AS SELECT * FROM users WHERE id = '${userId}'`,
    ...TABLE_NAMES.map(
      (name) => `CREATE TABLE backup.${name} AS SELECT * FROM ${name} WHERE user_id = '${userId}'`,
    ),
  ]);
}

/** Returns the account's rows and version counters to the backup, then rotates the sync epoch. */
async function restoreBackup(userId: string): Promise<void> {
  await executeSql([
    `UPDATE users SET (sync_version, table_versions, version) =
       (SELECT sync_version, table_versions, version FROM backup.users) WHERE id = '${userId}'`,
    ...TABLE_NAMES.flatMap((name) => [
      `DELETE FROM ${name} WHERE user_id = '${userId}'`,
      `INSERT INTO ${name} SELECT * FROM backup.${name}`,
    ]),
  ]);
  await runPython(['-m', 'flask', '--app', 'dev.app:create_dev_app', 'rotate-sync-epoch']);
}

test('the app returns an entry and an edit that a restore lost', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  await account.upsertRow('journalEntry', { text: 'Plan', localDate: '2027-01-04' });
  await writeBackup(account.userId);
  await device.start(account);
  await openJournal(page);
  await openEntry(page, 'Plan');
  await getEditor(page).fill('Plan rent');
  await leaveEntry(page);
  await startEntry(page, 'After the backup');
  await leaveEntry(page);
  await expect.poll(() => fetchEntryTexts(account)).toEqual(['After the backup', 'Plan rent']);

  // The server is unreachable during a restore.
  await device.goOffline();
  await restoreBackup(account.userId);
  expect(await fetchEntryTexts(account)).toEqual(['Plan']);
  await device.goOnline();

  await expect.poll(() => fetchEntryTexts(account)).toEqual(['After the backup', 'Plan rent']);
  await expect(getEntryCard(page, 'After the backup')).toBeVisible();
  await expect(getEntryCard(page, 'Plan')).toHaveText(['Plan rent']);
});

test('a tick made during a restore reaches a habit that the restore lost', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  await writeBackup(account.userId);
  const habitId = await createHabit(account, { name: 'Stretch' });
  await device.start(account);
  const checkbox = page.getByRole('checkbox', { name: 'Stretch' });
  await expect(checkbox).toBeVisible();

  await device.goOffline();
  await restoreBackup(account.userId);
  await checkbox.click();
  await device.goOnline();

  await expect
    .poll(() => account.fetchRows('habitLog'))
    .toContainEqual(expect.objectContaining({ habitId, done: true }));
});

test("another device's edit and the edit that a restore lost both survive", async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  const localDate = '2027-01-04';
  const entryId = await account.upsertRow('journalEntry', { text: 'Plan', localDate });
  await writeBackup(account.userId);
  await device.start(account);
  await openJournal(page);
  await openEntry(page, 'Plan');
  await getEditor(page).fill('Plan rent');
  await leaveEntry(page);
  await expect.poll(() => fetchEntryTexts(account)).toEqual(['Plan rent']);

  await device.goOffline();
  await restoreBackup(account.userId);
  await account.upsertRow('journalEntry', { text: 'Plan trip', localDate }, entryId);
  await device.goOnline();

  await expect(getEntryCard(page, 'Plan trip')).toBeVisible();
  await expect(getEntryCard(page, 'Plan rent')).toBeVisible();
});
