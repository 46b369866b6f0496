import { expect, type Page } from '@playwright/test';

export async function openGoals(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('tab', { name: 'Goals' }).click();
  await expect(page.getByRole('button', { name: 'Add goal' })).toBeVisible();
}

/** Adds a goal from the Goals section, and waits for its screen. */
export async function addGoal(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: 'Add goal' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save goal' }).click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}
