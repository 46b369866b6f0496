/// <reference lib="dom.asynciterable" />
import { expect, type Page } from '@playwright/test';

import { getEntryCard, leaveEntry, openJournal, startEntry } from './journalSteps';

/** From Welcome, asks for a code to be sent to `email`. */
export async function requestCode(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
}

export async function openProfile(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
}

/** From Profile, signs out, with or without unsent changes. */
export async function signOut(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
}

/** From a tab, writes a journal entry and returns to the list. */
export async function addJournalEntry(page: Page, text: string): Promise<void> {
  await openJournal(page);
  await startEntry(page, text);
  await leaveEntry(page);
  await expect(getEntryCard(page, text.slice(0, 20))).toBeVisible();
}

/** From Home, turns on the app lock and returns. Later prompts fail until `unlockApp`. */
export async function enableAppLock(page: Page): Promise<void> {
  await openProfile(page);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.evaluate(() => {
    understoryDev.deviceAuthenticator.shouldSucceed = false;
  });
}

export async function unlockApp(page: Page): Promise<void> {
  await page.evaluate(() => {
    understoryDev.deviceAuthenticator.shouldSucceed = true;
  });
  await page.getByRole('button', { name: 'Unlock', exact: true }).click();
}

/** Lists the files that contain `text` in the browser's private file system, where SQLite writes. */
export function listFilesContaining(page: Page, text: string): Promise<string[]> {
  return page.evaluate(async (expectedText) => {
    async function searchDirectory(directory: FileSystemDirectoryHandle): Promise<string[]> {
      const fileNames: string[] = [];
      for await (const handle of directory.values()) {
        if (handle instanceof FileSystemDirectoryHandle) {
          fileNames.push(...(await searchDirectory(handle)));
        } else if (handle instanceof FileSystemFileHandle) {
          const file = await handle.getFile();
          if ((await file.text()).includes(expectedText)) fileNames.push(file.name);
        }
      }
      return fileNames;
    }
    return searchDirectory(await navigator.storage.getDirectory());
  }, text);
}
