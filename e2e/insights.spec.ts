import { enqueuePeriodicTask } from '../dev/stack/controls';
import type { Account } from './support/account';
import { test as base, expect } from './support/fixtures';
import { enableLetters, openInsights } from './support/insightsSteps';

/** A subscriber whose only activity was in the week of 8-14 March 2027. */
const test = base.extend<{ subscriber: Account }>({
  subscriber: async ({ clock, createAccount }, use) => {
    await clock.setTime('2027-03-12T09:00:00Z');
    const account = await createAccount('free_day_4');
    await enableLetters(account);
    await use(account);
  },
});

test('acceptance check 12: a week without activity gives no letter', async ({
  page,
  clock,
  device,
  subscriber,
}) => {
  await clock.setTime('2027-03-22T09:00:00Z');
  await enqueuePeriodicTask('letters');
  await device.start(subscriber);
  await openInsights(page);

  await page.getByRole('button', { name: "Get last week's letter" }).click();

  await expect(page.getByText(/Last week had no tasks/)).toBeVisible();
  await expect(page.getByText('Do a task this week to get a letter.').last()).toBeVisible();
  expect(await subscriber.fetchRows('weeklyLetter')).toEqual([]);
});

test('the scheduled letter appears on Home', async ({ page, clock, device, subscriber }) => {
  await clock.setTime('2027-03-15T06:30:00Z');
  await device.start(subscriber);
  await expect(page.getByText('Do a task this week to get a letter.')).toBeVisible();

  await enqueuePeriodicTask('letters');
  await page.getByRole('button', { name: /Your letter/ }).click();

  const [letter] = await subscriber.fetchRows('weeklyLetter');
  await expect(page.getByRole('heading', { name: String(letter?.title) })).toBeVisible();
  await expect(page.getByText('8–14 March')).toBeVisible();
});

test('a requested letter adds a point to the chart', async ({
  page,
  clock,
  device,
  subscriber,
}) => {
  await clock.setTime('2027-03-15T05:00:00Z');
  await device.start(subscriber);
  await openInsights(page);

  await page.getByRole('button', { name: "Get last week's letter" }).click();

  await expect(page.getByRole('button', { name: /8–14 March/ })).toBeVisible();
  await page.getByRole('button', { name: 'Show as table' }).click();
  await expect(page.getByRole('listitem', { name: /15 March, Weekly letter/ })).toBeVisible();
});
