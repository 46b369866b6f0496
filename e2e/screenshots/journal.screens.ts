import type { Page } from '@playwright/test';

import { setModelMode } from '../../dev/stack/controls';
import { getEditor, leaveEntry, openEntry, openJournal, startEntry } from '../support/journalSteps';
import { expect, test } from '../support/screenshotFixtures';

const ENTRY_TEXT =
  'Opened two of the letters tonight. One was only a statement. The other was the gas bill, and it was less than I had been picturing.';

/** In the browser, SQLite runs in a web worker. */
async function failDatabaseRequests(page: Page): Promise<void> {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
}

test('empty journal and new entry', async ({ page, device, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openJournal(page);
  await device.goOffline();
  await expect(page.getByText('Nothing written yet.')).toBeVisible();
  await capture('journal-empty-offline');

  await startEntry(page, '');
  await capture('journal-entry-new-offline');

  await getEditor(page).fill(ENTRY_TEXT);
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await capture('journal-entry-delete');
});

test('failed write', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openJournal(page);
  await startEntry(page, 'Opened two');
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await failDatabaseRequests(page);
  await getEditor(page).fill(ENTRY_TEXT);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('journal-entry-save-failed');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Keep writing' })).toBeVisible();
  await capture('journal-entry-unsaved');
});

test('journal list and search', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openJournal(page);
  await capture('journal-list');

  await page.getByRole('textbox', { name: 'Search entries' }).fill('zeppelin');
  await expect(page.getByText('No entries found')).toBeVisible();
  await capture('journal-search-empty');
});

test('long entry and conflict copy', async ({ page, clock, createAccount, device, capture }) => {
  const account = await createAccount('free_day_4');
  const localDate = clock.getCurrentTime().toISOString().slice(0, 10);
  const entryId = await account.upsertRow('journalEntry', { text: 'Plan the rent.', localDate });
  await account.upsertRow('journalEntry', { text: 'Plan the trip.', localDate }, entryId);
  await device.start(account);
  await openJournal(page);
  await startEntry(page, `${ENTRY_TEXT} `.repeat(77).slice(0, 10_049).concat('.'));
  await expect(page.getByText('Saved on this phone')).toBeVisible();
  await capture('journal-entry-over-limit');

  await leaveEntry(page);
  await capture('journal-list-labels');

  await openEntry(page, 'Saved from another device');
  const item = { id: crypto.randomUUID(), entity: 'journalEntry', op: 'delete' } as const;
  const copy = (await account.fetchRows('journalEntry')).find((entry) => entry.conflictSourceId);
  const updatedAt = clock.getCurrentTime().toISOString();
  const items = [
    { ...item, entityId: copy?.id ?? '', fields: {}, baseText: copy?.text, updatedAt },
  ];
  await account.api.POST('/sync', { body: { items } });
  await expect(page.getByText(/Deleted on another device/)).toBeVisible();
  await capture('journal-entry-deleted-elsewhere');
});

test('reflection', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openJournal(page);
  await startEntry(page, ENTRY_TEXT);
  await setModelMode('error');
  await page.getByRole('button', { name: 'Reflect' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('journal-reflection-failed');

  await setModelMode('normal');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('button', { name: 'Report this' })).toBeVisible();
  await capture('journal-reflection');

  await getEditor(page).fill('Opened two of the letters tonight.');
  await expect(page.getByText('Written for an earlier version')).toBeVisible();
  await capture('journal-reflection-outdated');
});

test('waiting and flagged reflection', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openJournal(page);
  await startEntry(page, "I don't want to be alive any more.");
  await page.getByRole('button', { name: 'Reflect' }).click();
  await expect(page.getByRole('button', { name: 'Find support now' })).toBeVisible();
  await capture('journal-reflection-flagged');

  await getEditor(page).fill(ENTRY_TEXT);
  await page.route('**/reflect', () => undefined);
  await page.getByRole('button', { name: 'Reflect' }).click();
  await expect(page.getByRole('progressbar', { name: 'Wren is writing' })).toBeVisible();
  await capture('journal-reflection-waiting');
});
