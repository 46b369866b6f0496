import type { Page } from '@playwright/test';

import { setModelMode } from '../dev/stack/controls';
import { openProfile } from './support/accountSteps';
import { completeAssessment, DEFAULT_ANSWER_TEXTS } from './support/assessmentSteps';
import { expect, test } from './support/fixtures';
import { addGoal, openGoals } from './support/goalSteps';
import { openGuide, sendMessage } from './support/guideSteps';
import { openHabits } from './support/habitSteps';
import { leaveEntry, openJournal, startEntry } from './support/journalSteps';
import { readServerLogs, recordStorage, startSentryReceiver } from './support/leakRecorders';
import { getButton, subscribeAccount } from './support/pathSteps';

// Base64 encodes groups of 3 bytes. A 4-letter period puts one of the repeats at the start of a
// group wherever MARKER lies in a message, so one encoded form finds it at every offset.
const MARKER = 'zqxj'.repeat(5);
const MARKER_PREFIX = Buffer.from(MARKER.slice(0, 12));
const LEAK_PATTERN = new RegExp(
  (['utf8', 'base64', 'hex'] as const).map((name) => MARKER_PREFIX.toString(name)).join('|'),
);

async function saveMarker(page: Page, fieldName: string, buttonName: string): Promise<void> {
  await page.getByRole('textbox', { name: fieldName }).fill(MARKER);
  await getButton(page, buttonName).click();
  await expect(getButton(page, buttonName)).toBeHidden();
}

async function typeInAssessmentAndPath(page: Page): Promise<void> {
  await completeAssessment(
    page,
    DEFAULT_ANSWER_TEXTS.map((text) => `${MARKER} ${text}`),
  );
  await getButton(page, "That's not quite right: Key gap").click();
  await saveMarker(page, 'What would you change?', 'Save correction');
  await getButton(page, 'Start my 30-day path').click();
  await page.getByRole('radio', { name: 'My own words' }).click();
  await saveMarker(page, 'Your moment', 'Start day 1');
  await getButton(page, new RegExp(MARKER)).click();
  await saveMarker(page, 'Note (optional)', 'Back');
}

async function typeInPractice(page: Page): Promise<void> {
  await openHabits(page);
  await getButton(page, 'Add habit').click();
  await saveMarker(page, 'Name', 'Save habit');
  await openGoals(page);
  await addGoal(page, MARKER);
  await getButton(page, 'Make steps').click();
  await getButton(page, /^Edit step:/)
    .first()
    .click();
  await saveMarker(page, 'Step', 'Save step');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

async function typeInJournalAndProfile(page: Page): Promise<void> {
  await openJournal(page);
  await startEntry(page, MARKER);
  await getButton(page, 'Reflect').click();
  await expect(getButton(page, 'Report this')).toBeVisible();
  await leaveEntry(page);
  await page.getByLabel('Search entries').fill(MARKER);
  await openProfile(page);
  await getButton(page, 'Name').click();
  await saveMarker(page, 'Name', 'Save name');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** One message gets a reply, one fails in the worker, and one fails on the network. */
async function typeInChat(page: Page): Promise<void> {
  await openGuide(page);
  await sendMessage(page, MARKER);
  await expect(getButton(page, 'Report this')).toBeVisible();
  await setModelMode('invalid_json');
  await sendMessage(page, MARKER);
  await expect(getButton(page, 'Retry')).toHaveCount(1);
  await page.route('**/chat', (route) => route.abort());
  await sendMessage(page, MARKER);
  await expect(getButton(page, 'Retry')).toHaveCount(2);
}

test('text typed into every field is absent from the database, Redis, logs and Sentry', async ({
  page,
  device,
  createAccount,
}) => {
  const sentry = await startSentryReceiver();
  const readStorage = await recordStorage();
  await page.addInitScript((dsn) => (globalThis.understorySentryDsn = dsn), sentry.dsn);
  const account = await createAccount('new');
  await subscribeAccount(account);
  await device.start(account);

  await typeInAssessmentAndPath(page);
  await typeInPractice(page);
  await typeInJournalAndProfile(page);
  await typeInChat(page);

  await expect.poll(sentry.readEvents).toContain('"operation":"ai"');
  const records = [await readStorage(), readServerLogs(), sentry.readEvents()].join('\n');
  sentry.stop();
  // The first three show that the rows, the job queue and the failure were recorded at all.
  expect(records).toContain(account.email);
  expect(records).toContain("redis 'LPUSH");
  expect(records).toContain('model_call_failed');
  expect(LEAK_PATTERN.exec(records)?.[0]).toBeUndefined();
});
