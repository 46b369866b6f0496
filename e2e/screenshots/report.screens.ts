import { completeAssessment } from '../support/assessmentSteps';
import { getQuotes, openLatestReport, openPastReports } from '../support/reportSteps';
import { expect, test } from '../support/screenshotFixtures';

test('new report', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await completeAssessment(page);
  await capture('report');

  await getQuotes(page).first().click();
  await expect(page.getByRole('heading', { name: 'What you wrote' })).toBeInViewport();
  await capture('report-answer');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('heading', { name: 'Financial Clarity' }).last().scrollIntoViewIfNeeded();
  await capture('report-roots');

  await page.getByRole('button', { name: 'Report this' }).scrollIntoViewIfNeeded();
  await capture('report-end');
});

test('correction', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openLatestReport(page);
  await page.getByRole('button', { name: "That's not quite right: Key gap" }).click();
  await page
    .getByRole('textbox', { name: 'What would you change?' })
    .fill('I do look at the numbers, but only at night, when I can do nothing about them.');
  await capture('report-correction-sheet');

  await page.getByRole('button', { name: 'Save correction' }).click();
  await page.getByRole('button', { name: /Your correction/i }).scrollIntoViewIfNeeded();
  await capture('report-correction');
});

test('past reports and comparison', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await openPastReports(page);
  await expect(page.getByRole('button', { name: /^Latest/i })).toBeVisible();
  await capture('report-list');

  await page.getByRole('button', { name: /^Latest/i }).click();
  await page.getByRole('button', { name: /^Then and now/ }).scrollIntoViewIfNeeded();
  await capture('report-comparison-card');

  await page.getByRole('button', { name: /^Then and now/ }).click();
  await expect(page.getByRole('radiogroup')).toBeVisible();
  await capture('report-comparison');
});

test('no past reports', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await page.getByRole('button', { name: 'Close' }).click();
  await openPastReports(page);
  await expect(page.getByRole('heading', { name: 'No report yet.' })).toBeVisible();
  await capture('report-list-empty');
});
