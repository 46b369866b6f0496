import { REFUSED_ADDRESS } from '../../dev/stack/mailCatcher';
import { requestCode } from '../support/accountSteps';
import { createEmailAddress } from '../support/mail';
import { expect, test } from '../support/screenshotFixtures';

test('welcome and email', async ({ page, device, capture }) => {
  await device.start();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture('auth-welcome');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('member@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await device.goOffline();
  await expect(page.getByText('Connect to sign in.')).toBeVisible();
  await capture('auth-email-invalid-offline');

  await device.goOnline();
  await page.getByRole('textbox', { name: 'Email address' }).fill(REFUSED_ADDRESS);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('button', { name: 'Resend' })).toBeVisible();
  await capture('auth-email-refused');
});

test('code', async ({ page, device, capture }) => {
  await device.start();
  await requestCode(page, createEmailAddress());
  await page.getByRole('textbox', { name: '6-digit code' }).fill('004');
  await capture('auth-code');

  await page.getByRole('textbox', { name: '6-digit code' }).fill('004217');
  await expect(page.getByText("That code didn't work.")).toBeVisible();
  await capture('auth-code-wrong');
});

test('ended session', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('new');
  await account.api.POST('/auth/signout');
  await device.start(account);
  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await capture('auth-welcome-expired');
});

test('support', async ({ page, device, capture }) => {
  await device.start();
  await page.getByRole('link', { name: 'Get support' }).click();
  await expect(page.getByRole('link', { name: 'Call 988' })).toBeVisible();
  await capture('support');

  await page.evaluate(() => {
    understoryDev.linkOpener.canOpenUrls = false;
  });
  await page.getByRole('link', { name: 'Call 988' }).click();
  await page.getByRole('button', { name: 'Copy' }).scrollIntoViewIfNeeded();
  await capture('support-link-failed');

  await page.getByRole('button', { name: 'Change country' }).click();
  await expect(page.getByRole('radio', { name: 'Australia' })).toBeVisible();
  await capture('support-countries');

  await page.getByRole('radio', { name: 'Another country' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('support-other-country');
});

test('history progress', async ({ page, device, startSignedIn, capture }) => {
  await page.route(/\/changes\?since=[1-9]/, () => undefined);
  await startSignedIn('one_month');
  await expect(page.getByText('items of your history so far')).toBeVisible();
  await capture('history-progress');

  await page.route('**/changes*', (route) => route.abort());
  await device.restart();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('history-error');
});

test('error boundary', async ({ page, startSignedIn, consoleProblems, capture }) => {
  await page.route('**/changes?since=0', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(
      /"createdAt": ?"[^"]+"/g,
      '"createdAt":"invalid"',
    );
    await route.fulfill({ response, body });
  });
  await startSignedIn('new');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByText('This screen hit a problem')).toBeVisible();
  await capture('error-boundary');
  // React logs the error that the boundary caught.
  consoleProblems.length = 0;
});
