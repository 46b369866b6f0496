import type { Page } from '@playwright/test';

import { ROOT_NAMES } from '../frontend/src/domain/roots';
import {
  completeAssessment,
  getPersona,
  PERSONAS,
  submitThroughApi,
} from './support/assessmentSteps';
import { expect, test } from './support/fixtures';
import { getQuotes, openLatestReport } from './support/reportSteps';

async function readQuoteTexts(page: Page): Promise<string[]> {
  const texts = await getQuotes(page).allTextContents();
  return texts.map((text) => text.slice(1, -1));
}

for (const { id, expectedFocusRoot, answerTexts } of PERSONAS) {
  test(`the report of ${id} focuses on ${expectedFocusRoot} and quotes their answers`, async ({
    page,
    startSignedIn,
  }) => {
    await startSignedIn('new');

    await completeAssessment(page, answerTexts);

    await expect(page.getByRole('heading').first()).toHaveText(ROOT_NAMES[expectedFocusRoot]);
    const quoteTexts = await readQuoteTexts(page);
    const ownQuoteTexts = quoteTexts.filter((text) => answerTexts.join('\n').includes(text));
    expect(ownQuoteTexts).toHaveLength(3);
  });
}

test('a quote opens the answer that it came from', async ({ page, startSignedIn }) => {
  const account = await startSignedIn('free_day_4');
  const [report] = await account.fetchRows('report');
  const answers = await account.fetchRows('answer');
  const answer = answers.find(({ questionId }) => questionId === report?.keyGapQuote?.questionId);
  await openLatestReport(page);

  await getQuotes(page).first().click();

  await expect(page.getByRole('dialog')).toContainText(String(answer?.text));
});

test('a correction written offline shows under its section and syncs later', async ({
  page,
  device,
  startSignedIn,
}) => {
  const text = 'I do look at the numbers, but only at night.';
  const account = await startSignedIn('free_day_4');
  await openLatestReport(page);
  await device.goOffline();

  await page.getByRole('button', { name: "That's not quite right: Key gap" }).click();
  await page.getByRole('textbox', { name: 'What would you change?' }).fill(text);
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(page.getByRole('button', { name: /Your correction/i })).toContainText(text);
  await device.goOnline();
  await expect
    .poll(() => account.fetchRows('reportCorrection'))
    .toMatchObject([{ section: 'keyGap', text }]);
});

test('a later report shows, per root, what the member wrote then and now', async ({
  page,
  device,
  createAccount,
}) => {
  const earlierTexts = getPersona('body_energy').answerTexts;
  const laterTexts = getPersona('self_direction').answerTexts;
  const account = await createAccount('new');
  await submitThroughApi(account, earlierTexts);
  await submitThroughApi(account, laterTexts);
  await device.start(account);
  await openLatestReport(page);

  await page.getByRole('button', { name: /^Then and now/ }).click();
  await page.getByRole('radio', { name: 'Self-Direction' }).click();

  await expect(page.getByText(String(earlierTexts[0]))).toBeVisible();
  await expect(page.getByText(String(laterTexts[0]))).toBeVisible();
});
