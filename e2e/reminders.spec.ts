import type { Page } from '@playwright/test';

import { openProfile, signOut } from './support/accountSteps';
import { expect, test } from './support/fixtures';
import { createHabit, openHabits, saveReminderTime } from './support/habitSteps';

function listSchedules(page: Page) {
  return page.evaluate(() => understoryDev.pushService.listSchedules());
}

async function findSchedule(page: Page, title: string) {
  return (await listSchedules(page)).find((schedule) => schedule.title === title);
}

async function grantPermission(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.configureUnderstoryDev = (controls) => {
      controls.pushService.permission = 'granted';
    };
  });
}

async function addHabitWithReminder(page: Page, name: string, time: string): Promise<void> {
  await page.getByRole('button', { name: 'Add habit' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await saveReminderTime(page, time);
}

test('a reminder follows its habit from creation through a new time to deletion', async ({
  page,
  startSignedIn,
}) => {
  await startSignedIn('free_day_4');
  await openHabits(page);

  await addHabitWithReminder(page, 'Stretch', '08:30');
  await expect.poll(() => findSchedule(page, 'Stretch')).toMatchObject({ clockTime: '08:30' });

  await page.getByRole('button', { name: /^Edit Stretch/ }).click();
  await saveReminderTime(page, '09:00');
  await expect.poll(() => findSchedule(page, 'Stretch')).toMatchObject({ clockTime: '09:00' });

  await page.getByRole('button', { name: /^Edit Stretch/ }).click();
  await page.getByRole('button', { name: 'Delete habit' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this habit?' })
    .getByRole('button', { name: 'Delete habit' })
    .click();
  await expect.poll(() => findSchedule(page, 'Stretch')).toBeUndefined();
});

test('a denied permission is explained and schedules nothing', async ({ page, startSignedIn }) => {
  await startSignedIn('free_day_4');
  await openHabits(page);
  await page.evaluate(() => {
    understoryDev.pushService.promptResult = 'denied';
  });

  await addHabitWithReminder(page, 'Stretch', '08:30');
  await page.getByRole('button', { name: 'Open settings' }).click();

  expect(await listSchedules(page)).toEqual([]);
  expect(await page.evaluate(() => understoryDev.linkOpener.settingsOpenCount)).toBe(1);
});

test('sign-out clears the reminders and sign-in restores each occurrence once', async ({
  page,
  device,
  clock,
  createAccount,
}) => {
  await clock.setTime('2027-03-10T09:00:00Z');
  await grantPermission(page);
  const account = await createAccount('free_day_4');
  await createHabit(account, { name: 'Stretch', reminderTime: '20:00' });
  await device.start(account);
  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toBeVisible();
  await expect.poll(() => findSchedule(page, 'Stretch')).toBeDefined();
  const schedules = await listSchedules(page);

  await openProfile(page);
  await signOut(page);
  await expect.poll(() => listSchedules(page)).toEqual([]);
  await device.signIn(account.email);

  await expect.poll(() => listSchedules(page)).toEqual(schedules);
});

test('a tapped reminder opens Home', async ({ page, startSignedIn }) => {
  await startSignedIn('free_day_4');
  await openHabits(page);

  await page.evaluate(() => {
    understoryDev.pushService.tapReminder('daily-task');
  });

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});
