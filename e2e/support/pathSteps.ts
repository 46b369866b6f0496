import { expect, type Locator, type Page } from '@playwright/test';

import type { Row } from '../../frontend/src/api/types';
import type { Account } from './account';
import type { TestClock } from './clock';
import type { Device } from './device';

/** Resubmits the answers of a seeded account, which ends its path. Returns the new report's id. */
export async function repeatAssessment(account: Account): Promise<string> {
  const storedAnswers = await account.fetchRows('answer');
  const latestTexts = new Map(storedAnswers.map(({ questionId, text }) => [questionId, text]));
  const answers = [...latestTexts].map(([questionId, text]) => ({ questionId, text }));
  const assessmentId = crypto.randomUUID();
  const findReport = async () =>
    (await account.fetchRows('report')).find((report) => report.assessmentId === assessmentId);

  await account.api.POST('/reports', {
    body: { assessmentId, answers },
  });
  await expect.poll(findReport, { timeout: 30_000 }).toBeDefined();
  return (await findReport())?.id ?? '';
}

/** Replaces the seeded path of account with one that starts today. */
export async function restartPath(account: Account): Promise<void> {
  const reportId = await repeatAssessment(account);
  await account.api.POST('/paths', { body: { reportId } });
}

export async function subscribeAccount(account: Account): Promise<void> {
  await account.api.POST('/subscription', { body: { receipt: 'sandbox:yearly:now' } });
}

export async function fetchActivePath(account: Account): Promise<Row<'path'>> {
  const path = (await account.fetchRows('path')).find(({ status }) => status === 'active');
  if (!path) throw new Error(`Account ${account.email} has no active path`);
  return path;
}

export async function fetchTask(account: Account, dayNumber: number): Promise<Row<'dayTask'>> {
  const path = await fetchActivePath(account);
  const tasks = await account.fetchRows('dayTask');
  const task = tasks.find((row) => row.pathId === path.id && row.dayNumber === dayNumber);
  if (!task) throw new Error(`Path ${path.id} has no task with dayNumber ${dayNumber}`);
  return task;
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function getVisibleText(page: Page, text: string): Locator {
  return page.getByText(text).filter({ visible: true });
}

export async function openPathSection(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await expect(page.getByRole('tab', { name: 'Path' })).toBeVisible();
}

/** Suspends the app for dayCount days. */
export async function resumeAfterDays(
  device: Device,
  clock: TestClock,
  dayCount: number,
): Promise<void> {
  await device.sendToBackground();
  await clock.advanceDays(dayCount);
  await device.bringToForeground();
}

export async function completeDayFromHome(page: Page, dayNumber: number): Promise<void> {
  await expect(getVisibleText(page, `Day ${dayNumber} of 30`)).toBeVisible();
  await getButton(page, 'Mark done').click();
  await expect(page.getByRole('heading', { name: `Day ${dayNumber} is done` })).toBeVisible();
}
