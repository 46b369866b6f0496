import { expect, type Locator, type Page } from '@playwright/test';

import type { WritableFields } from '../../frontend/src/api/types';
import { EVERY_WEEKDAY } from '../../frontend/src/domain/habits';
import type { Account } from './account';

const SWIPE_DISTANCE = 150;
const SWIPE_MOVE_COUNT = 10;

export function createHabit(account: Account, fields: WritableFields<'habit'>): Promise<string> {
  const defaults = { weekdays: EVERY_WEEKDAY, reminderTime: null, archived: false };
  return account.upsertRow('habit', { ...defaults, ...fields });
}

export async function openHabits(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Practice' }).click();
  await page.getByRole('tab', { name: 'Habits' }).click();
  await expect(page.getByRole('button', { name: 'Add habit' })).toBeVisible();
}

/** Sets the reminder in the open habit sheet to time (`HH:mm`), and saves. */
export async function saveReminderTime(page: Page, time: string): Promise<void> {
  await page.getByRole('button', { name: /^Reminder,/ }).click();
  await page.getByLabel('Choose a time').fill(time);
  await page.getByRole('button', { name: 'Save habit' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Drags a finger leftwards from the right edge of target. */
export async function swipeLeft(target: Locator): Promise<void> {
  await target.click({ trial: true });
  const box = await target.boundingBox();
  if (!box) throw new Error('swipeLeft requires a visible target');
  const session = await target.page().context().newCDPSession(target.page());
  const [x, y] = [box.x + box.width - 1, box.y + box.height / 2];

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let index = 1; index <= SWIPE_MOVE_COUNT; index += 1) {
    const touchPoints = [{ x: x - (SWIPE_DISTANCE * index) / SWIPE_MOVE_COUNT, y }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
