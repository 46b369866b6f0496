import type { Page } from '@playwright/test';

import { testStackConfig } from '../../dev/stack/testStackConfig';
import { openProfile } from '../support/accountSteps';
import { openGuide } from '../support/guideSteps';
import { createHabit, openHabits } from '../support/habitSteps';
import { openJournal, startEntry } from '../support/journalSteps';
import { openLockedDay } from '../support/paywallSteps';
import { openLatestReport } from '../support/reportSteps';
import { expect, LARGEST_PHONE, test } from '../support/screenshotFixtures';

const FONT_SCALE = 2;
const SMALL_PHONE_ABOVE_KEYBOARD = { width: 320, height: 315 };
const LONG_HABIT_NAME = 'Write down three things that went well before I go to sleep.';

/** Runs in the page: scales each text element as a phone does, within the limits of its props. */
function scaleRenderedText(fontScale: number): void {
  interface Fiber {
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
    return: Fiber | null;
  }
  // A size that differs from the stored one was set by a render, and is not scaled yet.
  const scaledSizes = new WeakMap<Element, string>();

  // react-native-web drops both props, so they are read from the nearest component that has one.
  function getScaleLimit(fiber: Fiber | null | undefined): number {
    if (!fiber) return Infinity;
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    return fiber.memoizedProps?.maxFontSizeMultiplier ?? getScaleLimit(fiber.return);
  }

  function scaleElement(element: HTMLElement): void {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
    const scale = Math.min(fontScale, getScaleLimit(fiberEntry?.[1] as Fiber | undefined));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    scaledSizes.set(element, element.style.fontSize);
  }

  new MutationObserver(() => {
    document.querySelectorAll<HTMLElement>('[style*="font-family"]').forEach((element) => {
      if (scaledSizes.get(element) !== element.style.fontSize) scaleElement(element);
    });
  }).observe(document, { attributeFilter: ['style'], childList: true, subtree: true });
}

/** react-native-web hard-codes a fontScale of 1, which would hide the layouts for large text. */
async function overrideFontScale(page: Page): Promise<void> {
  await page.route(`${testStackConfig.previewUrl}/**`, async (route) => {
    if (route.request().resourceType() !== 'script') return route.fallback();
    const response = await route.fetch();
    const body = (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${FONT_SCALE},`);
    await route.fulfill({ response, body });
  });
}

test.use({ largePhone: LARGEST_PHONE });

test.beforeEach(async ({ page }) => {
  await overrideFontScale(page);
  await page.addInitScript(scaleRenderedText, FONT_SCALE);
});

test('sign-in', async ({ page, device, capture }) => {
  await device.start();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeVisible();
  await capture('large-text-welcome');
});

test('assessment', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('new');
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible();
  await capture('large-text-assessment-intro');

  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Your answer' })).toBeVisible();
  await capture('large-text-question');
});

test('tabs', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('subscriber_week_4');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('large-text-home');

  await page.getByRole('tab', { name: 'Practice' }).click();
  await expect(page.getByRole('group', { name: 'Your 30 days' })).toBeVisible();
  await capture('large-text-path');

  await openGuide(page);
  await capture('large-text-guide');

  await page.getByRole('tab', { name: 'Insights' }).click();
  await expect(page.getByRole('img', { name: /^Chart/ })).toBeVisible();
  await capture('large-text-insights');

  await openJournal(page);
  await capture('large-text-journal');

  await startEntry(page, 'A slow morning, and I finally opened the envelope.');
  await capture('large-text-journal-entry');
});

test('report and profile', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openLatestReport(page);
  await capture('large-text-report');

  await page.getByRole('button', { name: 'Report this' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Back', exact: true })).toBeInViewport();

  await page.reload();
  await openProfile(page);
  await page.getByRole('switch', { name: 'App lock' }).scrollIntoViewIfNeeded();
  await capture('large-text-profile');
});

test('60-character habit', async ({ page, device, createAccount, capture }) => {
  const account = await createAccount('free_day_4');
  await createHabit(account, { name: LONG_HABIT_NAME });
  await device.start(account);
  await openHabits(page);
  await page.getByRole('button', { name: /^Edit Write/ }).scrollIntoViewIfNeeded();
  await capture('large-text-habits');

  await page.getByRole('button', { name: /^Edit Write/ }).click();
  await expect(page.getByRole('button', { name: 'Save habit' })).toBeInViewport({ ratio: 1 });
  await capture('large-text-habit-sheet');

  await page.setViewportSize(SMALL_PHONE_ABOVE_KEYBOARD);
  await expect(page.getByRole('button', { name: 'Save habit' })).toBeInViewport({ ratio: 1 });
});

test('paywall', async ({ page, startSignedIn, capture }) => {
  await startSignedIn('free_day_4');
  await openLockedDay(page, 4);
  await expect(page.getByRole('radio', { name: /Yearly/ })).toBeVisible();
  await capture('large-text-paywall');

  await page.getByRole('button', { name: 'Restore' }).scrollIntoViewIfNeeded();
  await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 });
  await capture('large-text-paywall-end');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('button', { name: 'Restore' }).click();
  await expect(page.getByText(/No active subscription/)).toBeVisible();
});
