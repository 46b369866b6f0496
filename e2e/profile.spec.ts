import { json } from 'node:stream/consumers';

import { addJournalEntry, listFilesContaining, openProfile } from './support/accountSteps';
import { expect, test } from './support/fixtures';

const ENTRY_TEXT = 'Four letters left on the microwave.';

test('five failed attempts show "Some changes not synced", and the text syncs on recovery', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('free_day_4');
  await page.route('**/sync', (route) => route.abort());
  await addJournalEntry(page, ENTRY_TEXT);
  await openProfile(page);

  // The backoff puts the fifth attempt up to 15 seconds after the first.
  await page.getByRole('button', { name: 'Some changes not synced' }).click({ timeout: 40_000 });

  await expect(page.getByText(ENTRY_TEXT).filter({ visible: true })).toBeVisible();
  await page.unroute('**/sync');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await account.fetchRows('journalEntry')).toMatchObject([{ text: ENTRY_TEXT }]);
});

test("export downloads JSON that holds the member's latest text", async ({
  page,
  startSignedIn,
}) => {
  await startSignedIn('free_day_4');
  await addJournalEntry(page, ENTRY_TEXT);
  await openProfile(page);
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Export my data' }).click();

  expect(await json(await (await download).createReadStream())).toMatchObject({
    formatVersion: 1,
    rows: expect.arrayContaining([
      expect.objectContaining({ fields: expect.objectContaining({ text: ENTRY_TEXT }) }),
    ]),
  });
});

test('a new name reaches the server', async ({ page, startSignedIn }) => {
  const account = await startSignedIn('free_day_4');
  await openProfile(page);

  await page.getByRole('button', { name: 'Name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' Zoë ');
  await page.getByRole('button', { name: 'Save name' }).click();

  await expect.poll(() => account.fetchRows('user')).toMatchObject([{ displayName: 'Zoë' }]);
});

test('AI consent can be withdrawn', async ({ page, startSignedIn }) => {
  const account = await startSignedIn('free_day_4');
  await openProfile(page);

  await page.getByRole('switch', { name: 'Allow AI features' }).click();
  await page.getByRole('button', { name: 'Turn off' }).click();

  await expect.poll(() => account.fetchRows('user')).toMatchObject([{ aiConsent: false }]);
});

test('AI consent can be given from Profile', async ({ page, device, createAccount }) => {
  const account = await createAccount('free_day_4');
  await account.api.PATCH('/account', { body: { aiConsent: false } });
  await device.start(account);
  await openProfile(page);

  await page.getByRole('switch', { name: 'Allow AI features' }).click();
  await page.getByRole('button', { name: 'I agree' }).click();

  await expect(page.getByRole('switch', { name: 'Allow AI features' })).toBeChecked();
});

test('deleting the account wipes this device and a second one', async ({
  page,
  createDevice,
  startSignedIn,
}) => {
  const account = await startSignedIn('free_day_4');
  await addJournalEntry(page, ENTRY_TEXT);
  const otherDevice = await createDevice();
  await otherDevice.start();
  await otherDevice.signIn(account.email);
  await expect.poll(() => listFilesContaining(otherDevice.page, ENTRY_TEXT)).not.toEqual([]);

  await openProfile(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill(' delete ');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(otherDevice.page.getByText('Your account has been deleted.')).toBeVisible();
  await expect.poll(() => listFilesContaining(page, ENTRY_TEXT)).toEqual([]);
  await expect.poll(() => listFilesContaining(otherDevice.page, ENTRY_TEXT)).toEqual([]);
});
