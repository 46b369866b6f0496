import type { Page } from '@playwright/test';

import type { FakeBilling } from '../../dev/app/fakes/FakeBilling';

export async function openLockedDay(page: Page, dayNumber: number): Promise<void> {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('button', { name: `Day ${dayNumber}, locked`, exact: true }).click();
}

export async function configureBilling(
  page: Page,
  settings: Partial<Pick<FakeBilling, 'mode' | 'delayMs'>>,
): Promise<void> {
  await page.evaluate((billingSettings) => {
    Object.assign(understoryDev.billing, billingSettings);
  }, settings);
}
