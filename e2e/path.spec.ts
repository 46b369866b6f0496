import type { Row } from '../frontend/src/api/types';
import { expect, test } from './support/fixtures';
import {
  completeDayFromHome,
  fetchActivePath,
  fetchTask,
  getButton,
  getVisibleText,
  openPathSection,
  repeatAssessment,
  restartPath,
  resumeAfterDays,
} from './support/pathSteps';

test.beforeEach(async ({ clock }) => {
  await clock.setTime('2027-03-01T07:00:00Z');
});

test('acceptance check 5: a missed day is completed later with the real date', async ({
  page,
  device,
  clock,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  await restartPath(account);
  await clock.advanceDays(2);
  await device.start(account);
  await openPathSection(page);
  await expect(getButton(page, 'Day 3, open')).toBeVisible();

  await getButton(page, 'Day 2, missed').click();
  await getButton(page, 'Mark done').click();
  await getButton(page, /^Back$/).click();

  await expect(getButton(page, 'Day 2, done')).toBeVisible();
  await expect
    .poll(() => fetchTask(account, 2))
    .toMatchObject({
      completedAt: expect.stringMatching(/^2027-03-03T/),
      completedOn: '2027-03-03',
    });
});

test('a report leads to a finished day 1 on the server', async ({
  page,
  device,
  createAccount,
}) => {
  const account = await createAccount('free_day_4');
  await repeatAssessment(account);
  await device.start(account);

  await getButton(page, 'Read my report').click();
  await getButton(page, 'Start my 30-day path').click();
  await getButton(page, 'Start day 1').click();
  await completeDayFromHome(page, 1);

  await expect.poll(() => fetchTask(account, 1)).toMatchObject({ completedOn: '2027-03-01' });
});

test('a two-minute version done offline reaches the server with its note and rating', async ({
  page,
  device,
  startSignedIn,
}) => {
  const account = await startSignedIn('subscriber_week_4');
  const task = await fetchTask(account, 24);
  await getButton(page, task.title ?? '').click();
  await device.goOffline();

  await getButton(page, 'Too big today').click();
  await expect(page.getByText(task.twoMinuteVersion ?? '').last()).toBeVisible();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Short, but I did it.');
  await getButton(page, 'Mark done').click();
  await page.getByRole('radio', { name: 'Hard' }).click();
  await device.goOnline();

  await expect
    .poll(() => fetchTask(account, 24))
    .toMatchObject({
      completedOn: '2027-03-01',
      variant: 'twoMinute',
      difficulty: 'hard',
      note: 'Short, but I did it.',
    });
});

test('Home leads with the two-minute version after a hard day and a missed day', async ({
  page,
  device,
  clock,
  startSignedIn,
}) => {
  const account = await startSignedIn('subscriber_week_4');
  await completeDayFromHome(page, 24);
  await page.getByRole('radio', { name: 'Hard' }).click();
  await expect(page.getByRole('radio', { name: 'Hard' })).toBeChecked();

  await resumeAfterDays(device, clock, 2);

  const { twoMinuteVersion } = await fetchTask(account, 26);
  await expect(getVisibleText(page, twoMinuteVersion ?? '')).toBeVisible();
});

test('a new path keeps its cue, and its reminder is silent once the task is done', async ({
  page,
  device,
  createAccount,
}) => {
  const listReminderDates = () =>
    page.evaluate(
      () =>
        understoryDev.pushService.listSchedules().find(({ habitId }) => habitId === 'daily-task')
          ?.dates,
    );
  const account = await createAccount('free_day_4');
  await repeatAssessment(account);
  await device.start(account);

  await getButton(page, 'Start my 30-day path').click();
  await page.getByRole('radio', { name: 'My own words' }).click();
  await page.getByRole('textbox', { name: 'Your moment' }).fill('on the train home');
  await getButton(page, 'Daily reminder, Off').click();
  await page.getByLabel('Choose a time').fill('18:15');
  await getButton(page, 'Start day 1').click();

  await expect(getButton(page, /on the train home/)).toBeVisible();
  await expect
    .poll(() => fetchActivePath(account))
    .toMatchObject({ cue: 'on the train home', reminderTime: '18:15' });
  await expect.poll(listReminderDates).toEqual(['2027-03-01', '2027-03-02', '2027-03-03']);
  await completeDayFromHome(page, 1);
  await expect.poll(listReminderDates).toEqual(['2027-03-02', '2027-03-03']);
});

test.describe('the review after day 30', () => {
  let firstTask: Row<'dayTask'>;

  test.beforeEach(async ({ page, device, clock, createAccount }) => {
    const account = await createAccount('subscriber_week_4');
    firstTask = await fetchTask(account, 1);
    await clock.advanceDays(7);
    await device.start(account);
    await getButton(page, 'Look back on my path').click();
  });

  test("shows the starting quote and the member's notes", async ({ page }) => {
    await expect(getVisibleText(page, 'Before day 1, you wrote')).toBeVisible();
    await expect(getVisibleText(page, firstTask.note ?? '')).toBeVisible();
  });

  test('turns a task into a habit', async ({ page }) => {
    await getButton(page, 'Keep one as a habit').click();
    await page.getByRole('button', { name: firstTask.title ?? '', exact: true }).click();
    await page.getByRole('textbox', { name: 'Habit name' }).fill('One look a day');
    await getButton(page, 'Save habit').click();
    await getButton(page, /^Back$/).click();

    await expect(page.getByRole('checkbox', { name: 'One look a day' })).toBeVisible();
  });

  test('leads to a new assessment', async ({ page }) => {
    await getButton(page, 'Start a new assessment').click();

    await expect(getButton(page, /^Start$/)).toBeVisible();
  });
});
