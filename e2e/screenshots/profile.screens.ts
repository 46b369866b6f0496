import type { SyncItem } from '../../frontend/src/api/types';
import { addJournalEntry, enableAppLock, openProfile } from '../support/accountSteps';
import { expect, test } from '../support/screenshotFixtures';

const ENTRY_TEXT = 'Opened two of the letters tonight. One was only a statement.';

test('profile', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openProfile(page);
  await capture('profile');
  await page.getByText(/^Understory \d/).scrollIntoViewIfNeeded();
  await capture('profile-end');

  await page.getByRole('switch', { name: 'Allow AI features' }).click();
  await capture('profile-withdraw-consent');
  await page.getByRole('button', { name: 'Keep on' }).click();

  await page.getByRole('button', { name: 'Name' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('A rather long nickname '.repeat(3));
  await capture('profile-name-too-long');
});

test('profile offline', async ({ page, device, startSignedIn, capture }) => {
  await page.addInitScript(() => {
    globalThis.configureUnderstoryDev = (controls) => {
      controls.pushService.permission = 'denied';
    };
  });
  await startSignedIn('free_day_4');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await device.goOffline();
  await addJournalEntry(page, ENTRY_TEXT);
  await openProfile(page);
  await capture('profile-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('profile-sign-out-unsent');
});

test('unsynced changes', async ({ page, startSignedIn, capture }) => {
  await page.route('**/sync', async (route) => {
    const { items } = route.request().postDataJSON() as { items: SyncItem[] };
    const invalidItems = items.map((item) => ({ ...item, fields: { unknownField: true } }));
    await route.continue({ postData: { items: invalidItems } });
  });
  await startSignedIn('free_day_4');
  await page.getByRole('checkbox').first().click();
  await addJournalEntry(page, ENTRY_TEXT);
  await openProfile(page);
  await expect(page.getByText('2 changes only on this phone')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Some changes not synced' })).toBeVisible();
  await capture('profile-unsynced');

  await page.getByRole('button', { name: 'Export my data' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('profile-export-unsent');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Some changes not synced' }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toHaveCount(2);
  await capture('unsynced-list');

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await capture('unsynced-discard');
  await page.getByRole('button', { name: 'Discard change' }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toHaveCount(1);
  await page.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('button', { name: 'Discard change' }).click();
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await capture('unsynced-empty');
});

test('delete account', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openProfile(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByRole('heading', { name: 'Delete account' })).toBeVisible();
  await capture('delete-account');

  await page.route(/\/(account|export)$/, (route) => route.abort());
  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await page.getByRole('button', { name: 'Delete my account' }).scrollIntoViewIfNeeded();
  await capture('delete-account-errors');
});

test('deleted account', async ({ page, device, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openProfile(page);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await device.goOffline();
  await expect(page.getByText('Connect to delete your account.')).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).scrollIntoViewIfNeeded();
  await capture('delete-account-offline');

  await device.goOnline();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await capture('auth-welcome-deleted');
});

test('app lock', async ({ page, device, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await enableAppLock(page);
  await page.evaluate(() => {
    understoryDev.appLifecycle.setState('inactive');
  });
  await expect(page.getByRole('tab')).toHaveCount(0);
  await capture('app-lock-cover');

  await device.sendToBackground();
  await device.bringToForeground();
  await expect(page.getByText('Understory is locked')).toBeVisible();
  await capture('app-lock');

  await page.getByRole('link', { name: 'Get support' }).click();
  await capture('app-lock-support');
});
