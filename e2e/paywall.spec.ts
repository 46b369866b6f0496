import { expect, test } from './support/fixtures';
import { openGuide, sendMessage, spendFreeMessages } from './support/guideSteps';
import { openLockedDay } from './support/paywallSteps';

const SUBSCRIBE_BUTTON = { name: 'Subscribe', exact: true };

test('acceptance check 9: day 4 opens the Paywall, and is open after a purchase', async ({
  page,
  startSignedIn,
}) => {
  await startSignedIn('free_day_4');

  await openLockedDay(page, 4);
  await expect(page.getByRole('heading', { name: 'Day 4 is ready for you' })).toBeVisible();
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();

  await expect(page.getByRole('button', { name: 'Day 4, open' })).toBeVisible();
});

test('the unlocked task is readable offline right after the purchase', async ({
  page,
  device,
  startSignedIn,
}) => {
  const account = await startSignedIn('free_day_4');
  await openLockedDay(page, 4);
  await page.route('**/changes*', (route) => route.abort());
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByRole('button', { name: 'Day 4, open' })).toBeVisible();
  await device.goOffline();

  await page.getByRole('button', { name: 'Day 4, open' }).click();

  const task = (await account.fetchRows('dayTask')).find(({ dayNumber }) => dayNumber === 4);
  await expect(page.getByRole('heading', { name: String(task?.title) })).toBeVisible();
});

test('an unsent receipt survives a restart', async ({ page, device, startSignedIn }) => {
  await startSignedIn('free_day_4');
  await page.route('**/subscription', (route) => route.abort());
  await openLockedDay(page, 4);
  await page.getByRole('button', SUBSCRIBE_BUTTON).click();
  await expect(page.getByRole('button', { name: 'Finish subscribing' })).toBeVisible();
  await page.unroute('**/subscription');
  await device.restart();

  await openLockedDay(page, 4);
  await page.getByRole('button', { name: 'Finish subscribing' }).click();

  await expect(page.getByRole('button', { name: 'Day 4, open' })).toBeVisible();
});

test('the sixth message is answered after a purchase', async ({ page, device, createAccount }) => {
  const account = await createAccount('free_day_4');
  await spendFreeMessages(account);
  await device.start(account);
  await openGuide(page);
  await sendMessage(page, 'One more thing.');

  await page.getByRole('button', SUBSCRIBE_BUTTON).click();

  await expect.poll(() => account.fetchRows('chatMessage')).toHaveLength(12);
});

test.describe('paid until 1 March and not renewed', () => {
  test.beforeEach(async ({ page, clock, startSignedIn }) => {
    await clock.setTime('2027-01-30T12:00:00Z');
    await startSignedIn('free_day_4');
    await openLockedDay(page, 4);
    await page.getByRole('radio', { name: /Monthly/ }).click();
    await page.getByRole('button', SUBSCRIBE_BUTTON).click();
    await page.getByRole('button', { name: 'Day 4, open' }).click();
    await page.getByRole('textbox', { name: /note/i }).fill('Two letters opened.');
    await page.getByRole('button', { name: 'Mark done' }).click();
    await expect(page.getByRole('button', { name: 'Mark done' })).toBeHidden();
  });

  test('access lasts until the expiry', async ({ page, clock, device }) => {
    await clock.setTime('2027-03-01T11:00:00Z');
    await device.restart();

    await page.getByRole('tab', { name: 'Practice' }).click();

    await expect(page.getByRole('button', { name: 'Day 5, missed' })).toBeVisible();
  });

  test('the expiry relocks an undone day', async ({ page, clock, device }) => {
    await clock.setTime('2027-03-01T13:00:00Z');
    await device.restart();

    await openLockedDay(page, 5);

    await expect(page.getByRole('button', SUBSCRIBE_BUTTON)).toBeVisible();
  });

  test('a done task and its note stay readable', async ({ page, clock, device }) => {
    await clock.setTime('2027-03-01T13:00:00Z');
    await device.restart();

    await page.getByRole('tab', { name: 'Practice' }).click();
    await page.getByRole('button', { name: 'Day 4, done' }).click();

    await expect(page.getByRole('textbox', { name: /note/i })).toHaveValue('Two letters opened.');
  });
});
