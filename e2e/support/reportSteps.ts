import type { Locator, Page } from '@playwright/test';

import { waitForReport } from './assessmentSteps';

/** From Home, opens Past reports through Profile. */
export async function openPastReports(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Past reports/ }).click();
}

export async function openLatestReport(page: Page): Promise<void> {
  await openPastReports(page);
  await page.getByRole('button', { name: /^Latest/i }).click();
  await waitForReport(page);
}

/** The Report screen's quotes: Key gap, Working, Avoiding. */
export function getQuotes(page: Page): Locator {
  return page.getByRole('button', { name: /^“/ });
}
