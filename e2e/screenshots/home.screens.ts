import {
  getButton,
  getVisibleText,
  repeatAssessment,
  resumeAfterDays,
  subscribeAccount,
} from '../support/pathSteps';
import { expect, test } from '../support/screenshotFixtures';

test.beforeEach(async ({ clock }) => {
  await clock.setTime('2027-03-02T08:30:00Z');
});

test("Home with today's task", async ({ page, device, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await expect(getButton(page, 'Mark done')).toBeVisible();
  await capture('home-task');

  await getButton(page, /New assessment/).scrollIntoViewIfNeeded();
  await capture('home-tiles');

  await device.goOffline();
  await getButton(page, 'Skip').click();
  await expect(getButton(page, 'Bring it back')).toBeVisible();
  await getVisibleText(page, "You're offline").scrollIntoViewIfNeeded();
  await capture('home-skipped-offline');

  await device.goOnline();
  await getButton(page, 'Bring it back').click();
  await getButton(page, 'Mark done').click();
  await expect(page.getByRole('heading', { name: 'Day 24 is done' })).toBeVisible();
  await getButton(page, 'Profile').scrollIntoViewIfNeeded();
  await capture('home-done');
});

test('Home after a gap', async ({ page, device, clock, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await expect(getButton(page, 'Mark done')).toBeVisible();

  await resumeAfterDays(device, clock, 2);
  await expect(getVisibleText(page, 'Two-minute version')).toBeVisible();
  await capture('home-two-minute');

  await resumeAfterDays(device, clock, 2);
  await expect(getButton(page, 'Pick up where I stopped')).toBeVisible();
  await capture('home-resumption');

  await resumeAfterDays(device, clock, 3);
  await expect(getButton(page, 'Look back on my path')).toBeVisible();
  await capture('home-path-complete');
});

test('Home of a free member', async ({ page, startSignedIn, capture }) => {
  const account = await startSignedIn('free_day_4');
  await expect(getButton(page, 'Unlock day 4')).toBeVisible();
  await capture('home-locked');

  await repeatAssessment(account);
  await expect(getButton(page, 'Start my 30-day path')).toBeVisible();
  await capture('home-no-path');
});

test("Home before the text of today's task arrives", async ({
  page,
  device,
  createAccount,
  capture,
}) => {
  const account = await createAccount('free_day_4');
  await subscribeAccount(account);
  await page.route('**/changes?*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/"body": ?"(\\.|[^"\\])*"/g, '"body":null');
    await route.fulfill({ response, body });
  });
  await device.start(account);
  await expect(getVisibleText(page, "Today's task is on its way")).toBeVisible();
  await capture('home-task-pending');
});
