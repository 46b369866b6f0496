import { setModelMode } from '../dev/stack/controls';
import { expect, test } from './support/fixtures';
import { addGoal, openGoals } from './support/goalSteps';

const EDIT_STEP = { name: /^Edit step:/ };

test('acceptance check 10: Make steps gives 3 to 7 editable steps', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('subscriber_week_4');
  await openGoals(page);
  await addGoal(page, 'Run a 5k');

  await page.getByRole('button', { name: 'Make steps' }).click();

  await expect(page.getByRole('button', EDIT_STEP).nth(2)).toBeVisible();
  expect(await page.getByRole('button', EDIT_STEP).count()).toBeLessThanOrEqual(7);
  await page.getByRole('button', EDIT_STEP).first().click();
  await page.getByRole('textbox', { name: 'Step' }).fill('Find my trainers');
  await page.getByRole('button', { name: 'Save step' }).click();
  await expect(page.getByRole('checkbox', { name: 'Find my trainers' })).toBeVisible();
  await expect
    .poll(() => account.fetchRows('goalStep'))
    .toContainEqual(expect.objectContaining({ text: 'Find my trainers' }));
});

test('Retry makes the steps after a model error', async ({ page, startSignedIn }) => {
  await startSignedIn('subscriber_week_4');
  await openGoals(page);
  await addGoal(page, 'Run a 5k');
  await setModelMode('error');
  await page.getByRole('button', { name: 'Make steps' }).click();
  await expect(page.getByText("Couldn't make steps this time.")).toBeVisible({ timeout: 60_000 });

  await setModelMode('normal');
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('button', EDIT_STEP).nth(2)).toBeVisible();
});

test('a crisis-worded goal gets the support card and no steps', async ({ page, startSignedIn }) => {
  await startSignedIn('subscriber_week_4');
  await openGoals(page);
  await addGoal(page, 'I want to end my life');

  await page.getByRole('button', { name: 'Make steps' }).click();

  await expect(page.getByRole('button', { name: 'Find support now' })).toBeVisible();
  await expect(page.getByRole('button', EDIT_STEP)).toHaveCount(0);
});

test('a crisis-worded goal gets the support card, not the Paywall, after expiry', async ({
  page,
  clock,
  device,
  createAccount,
}) => {
  const account = await createAccount('subscriber_week_4');
  await account.upsertRow('goal', { title: 'I want to end my life', targetDate: null });
  await clock.advanceDays(40);
  await device.start(account);
  await openGoals(page);
  await page.getByRole('button', { name: /^I want to end/ }).click();

  await page.getByRole('button', { name: 'Make steps' }).click();

  await expect(page.getByRole('button', { name: 'Find support now' })).toBeVisible();
});

test('a goal and a ticked step written offline reach the server', async ({
  page,
  device,
  startSignedIn,
}) => {
  const account = await startSignedIn('subscriber_week_4');
  await openGoals(page);
  await device.goOffline();

  await addGoal(page, 'Run a 5k');
  await page.getByRole('button', { name: 'Add a step' }).click();
  await page.getByRole('textbox', { name: 'Step' }).fill('Find my trainers');
  await page.getByRole('button', { name: 'Save step' }).click();
  await page.getByRole('checkbox', { name: 'Find my trainers' }).click();
  await device.goOnline();

  await expect
    .poll(() => account.fetchRows('goalStep'))
    .toContainEqual(expect.objectContaining({ text: 'Find my trainers', done: true }));
});

test('deleting a goal removes its steps and returns to the list', async ({
  page,
  startSignedIn,
}) => {
  const account = await startSignedIn('subscriber_week_4');
  await openGoals(page);
  await page.getByRole('button', { name: /steps done$/ }).click();

  await page.getByRole('button', { name: 'Edit goal' }).click();
  await page.getByRole('button', { name: 'Delete goal' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this goal?' })
    .getByRole('button', { name: 'Delete goal' })
    .click();

  await expect(page.getByRole('heading', { name: 'Add a goal of your own.' })).toBeVisible();
  await expect.poll(() => account.fetchRows('goalStep')).toEqual([]);
});

test.describe('at UTC-8', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a target of 1 March is also 1 March at UTC+13', async ({
    page,
    clock,
    startSignedIn,
    createDevice,
  }) => {
    await clock.setTime('2027-02-10T20:00:00Z');
    const account = await startSignedIn('subscriber_week_4');
    await openGoals(page);
    await page.getByRole('button', { name: 'Add goal' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Run a 5k');
    await page.getByRole('button', { name: 'Target date, None' }).click();
    await page.getByLabel('Choose a date').fill('2027-03-01');
    await page.getByRole('button', { name: 'Save goal' }).click();
    await expect(page.getByText('Goal · By 1 March')).toBeVisible();

    const otherDevice = await createDevice({ timezone: 'Pacific/Auckland' });
    await otherDevice.start(account);
    await openGoals(otherDevice.page);

    await expect(
      otherDevice.page.getByRole('button', { name: /^Run a 5k, By 1 March/ }),
    ).toBeVisible();
  });
});
