import type { TestClock } from './support/clock';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import {
  completeDayFromHome,
  fetchActivePath,
  getButton,
  getVisibleText,
  openPathSection,
  restartPath,
  resumeAfterDays,
  subscribeAccount,
} from './support/pathSteps';

/** Completes one day per date, and ends on the date after lastDay. */
async function completeDays(device: Device, clock: TestClock, firstDay: number, lastDay: number) {
  for (let dayNumber = firstDay; dayNumber <= lastDay; dayNumber += 1) {
    await completeDayFromHome(device.page, dayNumber);
    await resumeAfterDays(device, clock, 1);
  }
}

test.beforeEach(async ({ clock }) => {
  await clock.setTime('2027-03-01T07:00:00Z');
});

test('a subscriber goes from day 1 through a five-day gap to day 31', async ({
  page,
  device,
  clock,
  createAccount,
}) => {
  test.slow();
  const account = await createAccount('free_day_4');
  await subscribeAccount(account);
  await restartPath(account);
  await device.start(account);

  await completeDays(device, clock, 1, 6);
  await resumeAfterDays(device, clock, 5);
  await getButton(page, 'Pick up where I stopped').click();
  await completeDays(device, clock, 7, 30);

  await expect(getVisibleText(page, 'You did 30 tasks.')).toBeVisible();
  await expect(getButton(page, 'Start a new assessment')).toBeVisible();
  const path = await fetchActivePath(account);
  expect(path.startDate).toBe('2027-03-06');
  await expect
    .poll(async () =>
      (await account.fetchRows('dayTask')).filter(
        (task) => task.pathId === path.id && task.completedAt,
      ),
    )
    .toHaveLength(30);
});

test('a late subscriber picks up at day 4', async ({ page, device, clock, createAccount }) => {
  const account = await createAccount('free_day_4');
  await clock.advanceDays(1);
  await device.start(account);
  await expect(getButton(page, 'Unlock day 4')).toBeVisible();

  await subscribeAccount(account);
  await getButton(page, 'Pick up where I stopped').click();

  await expect(getVisibleText(page, 'Day 4 of 30')).toBeVisible();
  await expect.poll(() => fetchActivePath(account)).toMatchObject({ startDate: '2027-02-27' });
});

test('the grid moves to the next day at midnight while it is open', async ({
  page,
  clock,
  startSignedIn,
}) => {
  await clock.setTime('2027-03-01T23:55:00Z');
  await startSignedIn('subscriber_week_4');
  await openPathSection(page);
  await expect(getButton(page, 'Day 24, open')).toBeVisible();

  await page.clock.fastForward('06:00');

  await expect(getButton(page, 'Day 24, missed')).toBeVisible();
  await expect(getButton(page, 'Day 25, open')).toBeVisible();
});
