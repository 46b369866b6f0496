import { REFUSED_ADDRESS } from '../dev/stack/mailCatcher';
import { addJournalEntry, openProfile, requestCode, signOut } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { createEmailAddress, waitForSignInCode } from './support/mail';

const ENTRY_TEXT = 'Only on this phone so far.';
const INTRO_TITLE = 'Start with your roots';

test('acceptance check 1: a fresh sign-in opens Assessment intro, and Home shows only the assessment card', async ({
  page,
  device,
}) => {
  await device.start();

  await device.signIn();

  await expect(page.getByRole('heading', { name: INTRO_TITLE })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Your assessment', { exact: true })).toBeVisible();
  // The greeting and the card's title; Profile and the card's action.
  await expect(page.getByRole('heading')).toHaveCount(2);
  await expect(page.getByRole('button')).toHaveCount(2);
});

test('a code pasted with spaces signs in an address typed with spaces and capitals', async ({
  page,
  device,
}) => {
  const email = createEmailAddress();
  await device.start();
  await requestCode(page, ` ${email.toUpperCase()} `);
  const code = await waitForSignInCode(email);

  await page
    .getByRole('textbox', { name: '6-digit code' })
    .fill(` ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByRole('heading', { name: INTRO_TITLE })).toBeVisible();
});

test('an SMTP refusal is shown with Resend and Change address, and no code is asked for', async ({
  page,
  device,
}) => {
  await device.start();

  await requestCode(page, REFUSED_ADDRESS);

  await expect(page.getByRole('alert')).toContainText("We couldn't send the email.");
  await expect(page.getByRole('button', { name: 'Resend' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Change address' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeHidden();
});

test('text unsent at sign-out is hidden from the next account and returns to its own', async ({
  page,
  device,
  createAccount,
  startSignedIn,
}) => {
  const otherAccount = await createAccount('free_day_4');
  const account = await startSignedIn('free_day_4');
  await page.route('**/sync', (route) => route.abort());
  await addJournalEntry(page, ENTRY_TEXT);
  await openProfile(page);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: '1 change not synced' })).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await page.unroute('**/sync');

  await device.signIn(otherAccount.email);
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByText('Nothing written yet.')).toBeVisible();
  await openProfile(page);
  await signOut(page);
  expect(await otherAccount.fetchRows('journalEntry')).toEqual([]);

  await device.signIn(account.email);
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('button', { name: ENTRY_TEXT })).toBeVisible();
});

test('a 401 while an entry is open returns to Welcome, and the text syncs once after sign-in', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  await device.start();
  const verification = page.waitForResponse('**/auth/verify');
  await device.signIn(account.email);
  const { token } = (await (await verification).json()) as { token: string };
  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByRole('button', { name: 'New entry' }).click();
  await device.goOffline();
  await page.getByRole('textbox', { name: 'Journal entry' }).fill(ENTRY_TEXT);

  await account.api.POST('/auth/signout', { headers: { Authorization: `Bearer ${token}` } });
  await device.goOnline();

  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await device.signIn(account.email);
  await expect
    .poll(() => account.fetchRows('journalEntry'))
    .toEqual([expect.objectContaining({ text: ENTRY_TEXT })]);
});

test('Support works offline and signed out, and remembers the country', async ({
  page,
  device,
}) => {
  await device.start();
  await device.goOffline();
  await page.getByRole('link', { name: 'Get support' }).click();
  await page.getByRole('button', { name: 'Change country' }).click();
  await page.getByRole('radio', { name: 'United Kingdom' }).click();

  await device.restart();
  await page.getByRole('link', { name: 'Get support' }).click();
  await page.getByRole('link', { name: 'Call 116 123' }).click();

  expect(await page.evaluate(() => understoryDev.linkOpener.openedUrls)).toEqual(['tel:116123']);
});
