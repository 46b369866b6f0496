import type { Account } from '../support/account';
import { subscribeAccount } from '../support/pathSteps';
import { configureBilling, openLockedDay } from '../support/paywallSteps';
import { expect, test } from '../support/screenshotFixtures';

let account: Account;

test.beforeEach(async ({ page, startSignedIn }) => {
  account = await startSignedIn('free_day_4');
  await expect(page.getByRole('tab', { name: 'Practice' })).toBeVisible();
});

test('plans and purchase outcomes', async ({ page, capture }) => {
  await openLockedDay(page, 4);
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
  await capture('paywall-plans');

  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText(/No active subscription/)).toBeVisible();
  await capture('paywall-nothing-to-restore');

  await configureBilling(page, { mode: 'cancel' });
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await expect(page.getByText(/Cancelled/)).toBeVisible();
  await capture('paywall-cancelled');

  await configureBilling(page, { mode: 'fail' });
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await expect(page.getByText(/couldn't complete/)).toBeVisible();
  await capture('paywall-failed');
});

test('unsent receipt', async ({ page, capture }) => {
  await page.route('**/subscription', (route) => route.abort());
  await openLockedDay(page, 4);
  await page.getByRole('button', { name: 'Subscribe', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Finish subscribing' })).toBeVisible();
  await capture('paywall-unsent-receipt');
});

test('loading', async ({ page, capture }) => {
  await configureBilling(page, { delayMs: 600_000 });
  await openLockedDay(page, 12);
  await expect(page.getByRole('progressbar', { name: 'Loading plans' })).toBeVisible();
  await capture('paywall-loading');
});

test('plans failed, then unavailable', async ({ page, capture }) => {
  await configureBilling(page, { mode: 'fail' });
  await openLockedDay(page, 4);
  await expect(page.getByText("Couldn't load the plans.")).toBeVisible();
  await capture('paywall-plans-failed');

  await configureBilling(page, { mode: 'unavailable' });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/Subscriptions are unavailable/)).toBeVisible();
  await capture('paywall-unavailable');
});

test('offline', async ({ page, device, capture }) => {
  await openLockedDay(page, 4);
  await device.goOffline();
  await expect(page.getByText(/Connect to subscribe/)).toBeVisible();
  await capture('paywall-offline');
});

test('subscribed on another device', async ({ page, capture }) => {
  await openLockedDay(page, 4);
  await subscribeAccount(account);
  await expect(page.getByRole('heading', { name: "You're subscribed" })).toBeVisible();
  await capture('paywall-subscribed');
});

test('terms and privacy', async ({ page, capture }) => {
  await openLockedDay(page, 4);
  await page.getByRole('link', { name: 'Terms' }).click();
  await expect(page.getByRole('heading', { name: 'Terms of use' })).toBeVisible();
  await capture('legal-terms');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: 'Privacy' }).click();
  await expect(page.getByRole('heading', { name: 'What is stored' })).toBeVisible();
  await capture('legal-privacy');
});
