import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import {
  seedAccount,
  setModelMode,
  setServerTime,
  type AccountProfile,
} from '../../dev/stack/controls';
import { Account } from './account';
import { TestClock } from './clock';
import { recordConsoleProblems } from './consoleProblems';
import { Device } from './device';

const DEFAULT_TIMEZONE = 'UTC';

interface Fixtures {
  clock: TestClock;
  /** Must be empty when the test ends. A test that expects a message removes it. */
  consoleProblems: string[];
  /** The device of the built-in `page` fixture. */
  device: Device;
  createDevice: (options?: { timezone?: string }) => Promise<Device>;
  createAccount: (profile: AccountProfile) => Promise<Account>;
  /** Creates an account and starts `device` signed in to it. */
  startSignedIn: (profile: AccountProfile) => Promise<Account>;
}

async function prepareDevice(page: Page, clock: TestClock, consoleProblems: string[]) {
  recordConsoleProblems(page.context(), consoleProblems);
  await clock.addContext(page.context());
  return Device.create(page);
}

export const test = base.extend<Fixtures & { resetControls: undefined }>({
  timezoneId: DEFAULT_TIMEZONE,

  resetControls: [
    async ({}, use) => {
      await setModelMode('normal');
      await setServerTime(null);
      await use(undefined);
    },
    { auto: true },
  ],

  clock: async ({}, use) => {
    await use(new TestClock());
  },

  consoleProblems: async ({}, use) => {
    const problems: string[] = [];
    await use(problems);
    expect(problems, 'Console errors and warnings').toEqual([]);
  },

  device: async ({ page, clock, consoleProblems }, use) => {
    await use(await prepareDevice(page, clock, consoleProblems));
    await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  },

  createDevice: async ({ browser, clock, consoleProblems, timezoneId }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async ({ timezone = timezoneId } = {}) => {
      const context = await browser.newContext({ timezoneId: timezone });
      contexts.push(context);
      return prepareDevice(await context.newPage(), clock, consoleProblems);
    });
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
  },

  createAccount: async ({ clock, timezoneId }, use) => {
    await use(
      async (profile) =>
        new Account(await seedAccount(profile, timezoneId ?? DEFAULT_TIMEZONE), () =>
          clock.getCurrentTime(),
        ),
    );
  },

  startSignedIn: async ({ createAccount, device }, use) => {
    await use(async (profile) => {
      const account = await createAccount(profile);
      await device.start(account);
      return account;
    });
  },
});

export { expect };
