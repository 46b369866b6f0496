import { setModelMode } from '../../dev/stack/controls';
import { addGoal, openGoals } from '../support/goalSteps';
import { expect, test } from '../support/screenshotFixtures';

const LONG_TITLE =
  'Move to a smaller flat near the coast and find part-time work that I can walk to';

test('goal with steps', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('subscriber_week_4');
  await account.upsertRow('goal', { title: LONG_TITLE, targetDate: null });
  await device.start(account);
  await page.getByRole('link', { name: 'All steps' }).waitFor();
  await page.getByRole('button', { name: 'New assessment' }).scrollIntoViewIfNeeded();
  await capture('goals-home');

  await openGoals(page);
  await capture('goals-list');

  await page.getByRole('button', { name: /steps done$/ }).click();
  await expect(page.getByRole('button', { name: 'Add a step' })).toBeVisible();
  await capture('goals-steps');

  await page
    .getByRole('button', { name: /^Edit step:/ })
    .first()
    .click();
  await capture('goals-step-edit');
  await page.getByRole('button', { name: 'Delete step' }).click();
  await capture('goals-step-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Edit goal' }).click();
  await capture('goals-edit');
  await page.getByRole('button', { name: 'Delete goal' }).click();
  await capture('goals-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await device.goOffline();
  await expect(page.getByText('Available when online.')).toBeVisible();
  await capture('goals-offline');
});

test('making steps', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openGoals(page);
  await page.getByRole('button', { name: 'Add goal' }).click();
  await capture('goals-new');
  await page.getByRole('button', { name: 'Close' }).click();

  await addGoal(page, LONG_TITLE);
  await capture('goals-no-steps');

  await setModelMode('error');
  await page.getByRole('button', { name: 'Make steps' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 60_000 });
  await capture('goals-failed');

  await setModelMode('delay', { delaySeconds: 40 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('progressbar', { name: 'Wren is making steps' })).toBeVisible();
  await capture('goals-waiting');
});

test('flagged goal', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openGoals(page);
  await addGoal(page, 'I want to end my life');
  await page.getByRole('button', { name: 'Make steps' }).click();
  await expect(page.getByRole('button', { name: 'Find support now' })).toBeVisible();
  await capture('goals-flagged');
});

test('goals of a free member', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openGoals(page);
  await capture('goals-empty-locked');
});
