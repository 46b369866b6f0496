import { expect, type Page } from '@playwright/test';

import type { Account } from './account';
import { subscribeAccount } from './pathSteps';

export async function openInsights(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByRole('heading', { name: /Your six roots|See your roots/ })).toBeVisible();
}

/** Gives account a year's subscription and AI consent, without the screens that ask for them. */
export async function enableLetters(account: Account): Promise<void> {
  await subscribeAccount(account);
  await account.api.PATCH('/account', { body: { aiConsent: true } });
}
