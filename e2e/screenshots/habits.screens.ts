import { createHabit, openHabits, swipeLeft } from '../support/habitSteps';
import { expect, test } from '../support/screenshotFixtures';

const LONG_NAME = 'Write down three things that went well before I go to sleep.';

test('habits', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('subscriber_week_4');
  await createHabit(account, { name: LONG_NAME, weekdays: [0, 1, 2, 4, 5], reminderTime: '21:30' });
  await page.addInitScript(() => {
    globalThis.configureUnderstoryDev = (controls) => {
      controls.pushService.permission = 'granted';
    };
  });
  await device.start(account);
  await page.getByRole('checkbox').first().click();
  await expect(page.getByText(/^1 of \d+$/)).toBeVisible();
  await page.getByRole('button', { name: 'New assessment' }).scrollIntoViewIfNeeded();
  await capture('habits-home');

  await openHabits(page);
  await capture('habits-list');

  await page.getByRole('button', { name: /^Last 7 days of Write/ }).click();
  await expect(page.getByRole('checkbox', { name: 'Yesterday' })).toBeVisible();
  await capture('habits-history');
  await page.getByRole('button', { name: 'Close' }).click();

  await swipeLeft(page.getByRole('button', { name: /^Edit Write/ }));
  await expect(page.getByRole('heading', { name: 'Delete this habit?' })).toBeVisible();
  await capture('habits-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: /^Edit Write/ }).click();
  await expect(page.getByRole('heading', { name: 'Edit habit' })).toBeVisible();
  await capture('habits-edit');

  await page.getByRole('textbox', { name: 'Name' }).fill(`${LONG_NAME} Daily.`);
  await page.getByRole('button', { name: 'Save habit' }).click();
  await capture('habits-error');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible();
  await capture('habits-discard');
});

test('Home without habits', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('free_day_4');
  const [habit] = await account.fetchRows('habit');
  await account.upsertRow('habit', { archived: true }, habit?.id);
  await device.start(account);
  await page.getByRole('button', { name: /^Add a habit/ }).scrollIntoViewIfNeeded();
  await capture('habits-home-empty');
});

test('first habit without permission', async ({ page, device, createAccount, capture }) => {
  await page.addInitScript(() => {
    globalThis.configureUnderstoryDev = (controls) => {
      controls.pushService.permission = 'denied';
    };
  });
  await device.start(await createAccount('new'));
  await page.getByRole('button', { name: 'Close' }).click();
  await openHabits(page);
  await capture('habits-empty');

  await page.getByRole('button', { name: 'Add habit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Check my balance');
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await capture('habits-new');

  await page.getByRole('button', { name: 'Reminder, Off' }).click();
  await capture('habits-picker-denied');

  await page.getByRole('button', { name: 'Save habit' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.goOffline();
  await capture('habits-offline-denied');
});
