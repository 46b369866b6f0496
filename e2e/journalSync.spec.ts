import type { Device } from './support/device';
import { test as base, expect } from './support/fixtures';
import {
  deleteOpenEntry,
  fetchEntryTexts,
  getEditor,
  getEntryCard,
  leaveEntry,
  openEntry,
  openJournal,
  startEntry,
} from './support/journalSteps';

const COPY_LABEL = 'Saved from another device';

/** `otherDevice` and `device` both show the journal of one account, whose only entry is "Plan". */
const test = base.extend<{ otherDevice: Device }>({
  otherDevice: async ({ device, createAccount, createDevice }, use) => {
    const account = await createAccount('free_day_4');
    await account.upsertRow('journalEntry', { text: 'Plan', localDate: '2027-01-04' });
    const otherDevice = await createDevice();
    await Promise.all([device.start(account), otherDevice.start(account)]);
    await Promise.all([openJournal(device.page), openJournal(otherDevice.page)]);
    await use(otherDevice);
  },
});

async function editEntry({ page }: Device, text: string): Promise<void> {
  await openEntry(page, 'Plan');
  await getEditor(page).fill(text);
  await leaveEntry(page);
  await expect(getEntryCard(page, text)).toBeVisible();
}

test('acceptance check 6: a habit tick and an entry made offline sync after reconnection', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  const habitFields = { name: 'Stretch', weekdays, reminderTime: null, archived: false };
  const habitId = await account.upsertRow('habit', habitFields);
  await device.start(account);
  const checkbox = page.getByRole('checkbox', { name: 'Stretch' });
  await expect(checkbox).toBeVisible();

  await device.goOffline();
  await checkbox.click();
  await expect(checkbox).toBeChecked();
  await openJournal(page);
  await startEntry(page, 'Written on the plane');
  await leaveEntry(page);
  await expect(getEntryCard(page, 'Written on the plane')).toBeVisible();
  expect(await fetchEntryTexts(account)).toEqual([]);
  await device.goOnline();

  await expect.poll(() => fetchEntryTexts(account)).toEqual(['Written on the plane']);
  expect(await account.fetchRows('habitLog')).toContainEqual(
    expect.objectContaining({ habitId, done: true }),
  );
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByText('Up to date')).toBeVisible();
});

test('an edit reaches the other device live', async ({ device, otherDevice }) => {
  await editEntry(device, 'Plan the week');

  await expect(getEntryCard(otherDevice.page, 'Plan the week')).toBeVisible();
});

test('offline edits on two devices both survive on both', async ({ page, device, otherDevice }) => {
  await Promise.all([device.goOffline(), otherDevice.goOffline()]);
  await editEntry(device, 'Plan rent');
  await editEntry(otherDevice, 'Plan trip');

  await Promise.all([device.goOnline(), otherDevice.goOnline()]);

  await expect(getEntryCard(page, 'Plan rent')).toContainText(COPY_LABEL);
  await expect(getEntryCard(page, 'Plan trip')).toBeVisible();
  await expect(getEntryCard(otherDevice.page, 'Plan rent')).toContainText(COPY_LABEL);
  await expect(getEntryCard(otherDevice.page, 'Plan trip')).toBeVisible();
});

test('an offline edit survives a deletion on the other device', async ({ page, otherDevice }) => {
  await otherDevice.goOffline();
  await editEntry(otherDevice, 'Plan, and a new paragraph');
  await openEntry(page, 'Plan');
  await deleteOpenEntry(page);

  await otherDevice.goOnline();

  await expect(getEntryCard(page, 'a new paragraph')).toContainText(COPY_LABEL);
  await expect(getEntryCard(otherDevice.page, 'a new paragraph')).toContainText(COPY_LABEL);
});

test('writing on after a deletion elsewhere leaves one copy', async ({ page, otherDevice }) => {
  await openEntry(page, 'Plan');
  await openEntry(otherDevice.page, 'Plan');
  await deleteOpenEntry(otherDevice.page);
  await expect(page.getByText(/Deleted on another device/)).toBeVisible();

  await getEditor(page).fill('Plan rent');
  await expect(getEntryCard(otherDevice.page, 'Plan rent')).toBeVisible();
  await getEditor(page).fill('Plan rent and bills');

  await expect(getEntryCard(otherDevice.page, 'Plan')).toHaveText([
    `Plan rent and bills${COPY_LABEL}`,
  ]);
});

test('an entry that is open during a 401 syncs once after sign-in', async ({
  page,
  device,
  startSignedIn,
}) => {
  const account = await startSignedIn('free_day_4');
  await openJournal(page);
  await page.route('**/sync', (route) =>
    route.fulfill({ status: 401, json: { code: 'unauthorized', requestId: 'request-id' } }),
  );
  await startEntry(page, 'Still writing');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await page.unroute('**/sync');

  await device.signIn(account.email);
  await openJournal(page);

  await expect(getEntryCard(page, 'Still writing')).toBeVisible();
  await expect.poll(() => fetchEntryTexts(account)).toEqual(['Still writing']);
});
