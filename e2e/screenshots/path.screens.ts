import {
  fetchTask,
  getButton,
  getVisibleText,
  openPathSection,
  repeatAssessment,
} from '../support/pathSteps';
import { expect, test } from '../support/screenshotFixtures';

test('path grid', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openPathSection(page);
  await expect(getButton(page, 'Day 24, open')).toBeVisible();
  await capture('path-grid');

  await page.getByRole('heading', { name: 'Earlier paths' }).scrollIntoViewIfNeeded();
  await capture('path-grid-options');

  await getButton(page, /^When you do it/).click();
  await expect(getButton(page, /^Save$/)).toBeVisible();
  await capture('path-cue-sheet');
});

test('path grid of a free member', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openPathSection(page);
  await expect(getButton(page, 'Day 4, locked')).toBeVisible();
  await capture('path-grid-locked');
});

test('path grid after a gap', async ({ page, device, clock, createAccount, capture }) => {
  const account = await createAccount('subscriber_week_4');
  await clock.advanceDays(4);
  await device.start(account);
  await openPathSection(page);
  await expect(getVisibleText(page, 'Today can become day 24')).toBeVisible();
  await capture('path-grid-resumption');
});

test('path start', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('free_day_4');
  await repeatAssessment(account);
  await device.start(account);
  await openPathSection(page);
  await expect(page.getByRole('heading', { name: 'Your path is ready' })).toBeVisible();
  await capture('path-empty');

  await getButton(page, 'Start my 30-day path').click();
  await page.getByRole('radio', { name: 'After dinner' }).click();
  await capture('path-start');

  await page.route('**/paths', (route) => route.abort());
  await getButton(page, 'Start day 1').click();
  await expect(getVisibleText(page, "Couldn't reach Understory.")).toBeVisible();
  await capture('path-start-error');

  await device.goOffline();
  await page.getByRole('radio', { name: 'My own words' }).click();
  await page.getByRole('textbox', { name: 'Your moment' }).fill('on the train home');
  await capture('path-start-offline');

  await getButton(page, /^Back$/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('path-start-discard');
});

test('task detail', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openPathSection(page);
  await getButton(page, 'Day 19, missed').click();
  const noteField = page.getByRole('textbox', { name: 'Note (optional)' });
  await expect(noteField).toBeVisible();
  await capture('path-task');

  await getButton(page, 'Too big today').click();
  await expect(getButton(page, 'Show full task')).toBeVisible();
  await capture('path-task-two-minute');

  await noteField.fill('It took less time than I expected. '.repeat(30));
  await getVisibleText(page, 'This note is too long.').scrollIntoViewIfNeeded();
  await capture('path-task-long-note');

  await noteField.fill('It took less time than I expected.');
  await getButton(page, 'Mark done').click();
  await page.getByRole('radio', { name: 'About right' }).click();
  await expect(page.getByRole('radio', { name: 'About right' })).toBeChecked();
  await capture('path-task-done');
});

test('locked task with a note', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('free_day_4');
  const task = await fetchTask(account, 4);
  await account.upsertRow('dayTask', { note: 'Got as far as the sign-in screen.' }, task.id);
  await device.start(account);
  await openPathSection(page);
  await getButton(page, /^Look back/).click();
  await getButton(page, /Got as far/).scrollIntoViewIfNeeded();
  await capture('path-review-in-progress');

  await getButton(page, /Got as far/).click();
  await expect(getButton(page, 'See plans')).toBeVisible();
  await capture('path-task-locked');
});

test('path review', async ({ page, device, clock, createAccount, capture }) => {
  const account = await createAccount('subscriber_week_4');
  const { title } = await fetchTask(account, 4);
  await clock.advanceDays(7);
  await device.start(account);
  await getButton(page, 'Look back on my path').click();
  await expect(getVisibleText(page, 'Before day 1, you wrote')).toBeVisible();
  await capture('path-review');

  await getButton(page, 'Keep one as a habit').click();
  await expect(getVisibleText(page, 'Which one is worth doing again?')).toBeVisible();
  await capture('path-review-choose-task');

  await page.getByRole('button', { name: title ?? '', exact: true }).click();
  await expect(getButton(page, 'Save habit')).toBeVisible();
  await capture('path-review-name-habit');
});
