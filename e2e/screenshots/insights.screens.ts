import type { Page } from '@playwright/test';

import { setModelMode } from '../../dev/stack/controls';
import { enableLetters, openInsights } from '../support/insightsSteps';
import { expect, test } from '../support/screenshotFixtures';

async function scrollToLetters(page: Page): Promise<void> {
  await page.getByRole('heading', { name: 'Weekly letters' }).evaluate((heading) => {
    heading.scrollIntoView();
  });
}

test('chart and letters', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openInsights(page);
  await capture('insights-chart');

  await page.getByRole('button', { name: 'Show as table' }).click();
  await capture('insights-table');

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: /Your letter/ }).click();
  await expect(page.getByText('Your AI guide', { exact: true })).toBeVisible();
  await capture('insights-letter');

  await page.getByRole('listitem', { name: /Body and Energy/ }).scrollIntoViewIfNeeded();
  await capture('insights-letter-levels');
});

test('one assessment, locked letters', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openInsights(page);
  await capture('insights-one-point');

  await scrollToLetters(page);
  await capture('insights-locked');
});

test('three years', async ({ page, startSignedIn, capture }) => {
  test.slow();
  await startSignedIn('three_years');
  await expect(page.getByRole('tab', { name: 'Insights' })).toBeVisible({ timeout: 240_000 });
  await openInsights(page);
  await page.getByRole('button', { name: 'Earlier' }).click();
  await capture('insights-long-history');
});

test('no report', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('new');
  await enableLetters(account);
  await device.start(account);
  await page.getByRole('button', { name: 'Close' }).click();
  await openInsights(page);
  await capture('insights-no-report');

  await page.getByRole('button', { name: "Get last week's letter" }).click();
  await expect(page.getByRole('button', { name: 'Check again' })).toBeVisible();
  await device.goOffline();
  await scrollToLetters(page);
  await capture('insights-no-activity-offline');
});

test('letter request', async ({ page, clock, device, createAccount, capture }) => {
  await clock.setTime('2027-03-12T09:00:00Z');
  const account = await createAccount('free_day_4');
  await enableLetters(account);
  await clock.setTime('2027-03-15T09:00:00Z');
  await device.start(account);
  await openInsights(page);
  await setModelMode('error');
  await page.getByRole('button', { name: "Get last week's letter" }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await scrollToLetters(page);
  await capture('insights-letter-failed');

  await setModelMode('delay', { delaySeconds: 20 });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Wren is writing your letter')).toBeVisible();
  await capture('insights-letter-waiting');
});
