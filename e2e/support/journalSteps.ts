import { expect, type Locator, type Page } from '@playwright/test';

import type { Account } from './account';

export function getEditor(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Journal entry' });
}

export function getEntryCard(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text });
}

export async function openJournal(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('button', { name: 'New entry' })).toBeVisible();
}

export async function openEntry(page: Page, text: string): Promise<void> {
  await getEntryCard(page, text).click();
  await expect(getEditor(page)).toBeVisible();
}

/** Opens a new entry from the Journal tab and enters text. */
export async function startEntry(page: Page, text: string): Promise<void> {
  await page.getByRole('button', { name: 'New entry' }).click();
  await getEditor(page).fill(text);
}

export async function leaveEntry(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(getEditor(page)).toBeHidden();
}

export async function deleteOpenEntry(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Delete entry' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByRole('button', { name: 'New entry' })).toBeVisible();
}

export async function fetchEntryTexts(account: Account): Promise<string[]> {
  const entries = await account.fetchRows('journalEntry');
  return entries.map((entry) => entry.text).sort();
}
