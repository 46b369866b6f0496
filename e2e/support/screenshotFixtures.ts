import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Browser, CDPSession, Page } from '@playwright/test';

import { OUTPUT_DIRECTORY } from '../../dev/paths';
import { findAxeViolations, findSmallTargets } from './accessibility';
import { writeContactSheet, type SheetImage } from './contactSheet';
import { test as base, expect } from './fixtures';

const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');
const VARIANT_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'variants');
const MAX_SCREENSHOT_ATTEMPTS = 5;

const LARGE_PHONE = { width: 390, height: 844, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { width: 320, height: 568, insets: { top: 20, bottom: 0 } };
export const LARGEST_PHONE = { width: 430, height: 932, insets: { top: 59, bottom: 34 } };
type Phone = typeof LARGE_PHONE;

async function emulatePhone(page: Page, session: CDPSession, { width, height, insets }: Phone) {
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
}

/**
 * Chromium drops a media query's change event when `matches` is read before the next frame, which
 * useColorScheme does on every render in the browser. A second list that nothing reads relays it.
 */
function relayMediaQueryChanges(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const queryList = matchMedia(query);
    matchMedia(query).addEventListener('change', ({ matches, media }) => {
      queryList.dispatchEvent(new MediaQueryListEvent('change', { matches, media }));
    });
    return queryList;
  };
}

/** Repeats until two consecutive images are equal; a continuous animation yields the last one. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  let image = await page.screenshot({ animations: 'disabled' });
  for (let attempt = 1; attempt < MAX_SCREENSHOT_ATTEMPTS; attempt += 1) {
    const previousImage = image;
    image = await page.screenshot({ animations: 'disabled' });
    if (image.equals(previousImage)) {
      break;
    }
  }
  return image;
}

async function captureThemes(page: Page, name: string, phone: Phone): Promise<SheetImage[]> {
  const images: SheetImage[] = [];
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const variantName = `${name}-${phone.width}-${colorScheme}`;
    const content = await takeStableScreenshot(page);
    writeFileSync(path.join(VARIANT_DIRECTORY, `${variantName}.png`), content);
    images.push({ content, width: phone.width });
    if (phone !== SMALL_PHONE) {
      expect.soft(await findAxeViolations(page), `axe violations in ${variantName}`).toEqual([]);
    }
  }
  expect.soft(await findSmallTargets(page), `Small targets in ${name}-${phone.width}`).toEqual([]);
  return images;
}

async function captureState(
  browser: Browser,
  page: Page,
  session: CDPSession,
  largePhone: Phone,
  name: string,
) {
  // The pointer rests on the last clicked control, which would be drawn as hovered.
  await page.mouse.move(0, 0);
  const largeImages = await captureThemes(page, name, largePhone);
  await emulatePhone(page, session, SMALL_PHONE);
  const smallImages = await captureThemes(page, name, SMALL_PHONE);
  await emulatePhone(page, session, largePhone);
  await page.emulateMedia({ colorScheme: 'light' });

  const sheetPath = path.join(SCREENSHOT_DIRECTORY, `${name}.png`);
  await writeContactSheet(browser, [...largeImages, ...smallImages], sheetPath);
}

interface ScreenshotFixtures {
  /** The phone that the test runs on; each capture also covers the smallest phone. */
  largePhone: Phone;
  /** Saves the current state in both themes at both sizes, and checks accessibility. */
  capture: (name: string) => Promise<void>;
}

export const test = base.extend<ScreenshotFixtures>({
  largePhone: [LARGE_PHONE, { option: true }],
  capture: async ({ browser, page, largePhone }, use) => {
    mkdirSync(VARIANT_DIRECTORY, { recursive: true });
    await page.addInitScript(relayMediaQueryChanges);
    const session = await page.context().newCDPSession(page);
    await emulatePhone(page, session, largePhone);
    await use((name) => captureState(browser, page, session, largePhone, name));
  },
});

export { expect };
