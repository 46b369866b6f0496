import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import { FREE_DAILY_MESSAGE_COUNT } from '../../frontend/src/domain/chatQuota';
import type { Account } from './account';

export function getComposer(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message to Wren' });
}

export async function openGuide(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Guide' }).click();
  await expect(getComposer(page)).toBeVisible();
}

export async function sendMessage(page: Page, text: string): Promise<void> {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Sends the day's five free messages through the API and waits for their replies. */
export async function spendFreeMessages(account: Account): Promise<void> {
  for (let sentCount = 1; sentCount <= FREE_DAILY_MESSAGE_COUNT; sentCount += 1) {
    await account.api.POST('/chat', { body: { id: randomUUID(), text: `Question ${sentCount}` } });
    await expect.poll(() => account.fetchRows('chatMessage')).toHaveLength(sentCount * 2);
  }
}
