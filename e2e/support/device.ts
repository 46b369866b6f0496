import { expect, type Page } from '@playwright/test';

import { testStackConfig } from '../../dev/stack/testStackConfig';
import type { Account } from './account';
import { requestCode } from './accountSteps';
import { createEmailAddress, fetchMessages, waitForSignInCode } from './mail';

const { apiUrl, previewUrl } = testStackConfig;
const PREVIEW_FILES = `${previewUrl}/**`;
const SESSION_STORAGE_KEY = 'secureStorage:session';

/** One phone: a browser context with its own storage, running the app's browser preview. */
export class Device {
  private constructor(readonly page: Page) {}

  static async create(page: Page): Promise<Device> {
    await page.addInitScript((url) => {
      globalThis.understoryApiUrl = url;
    }, apiUrl);
    // Metro reloads the page through these sockets whenever a source file changes.
    await page.routeWebSocket(/\/(hot|message)$/, () => undefined);
    return new Device(page);
  }

  /** Opens the app; with `account`, it starts signed in, without the sign-in screens. */
  async start(account?: Account): Promise<void> {
    if (account) {
      await this.storeSession(account);
    }
    await this.page.goto(previewUrl);
  }

  /** Ends the app's process and opens it again. Storage and the network state are kept. */
  async restart(): Promise<void> {
    await this.page.goto('about:blank');
    await this.start();
  }

  /** Signs in from the Welcome screen with the emailed code, and returns the address. */
  async signIn(email = createEmailAddress()): Promise<string> {
    const previousMessageCount = (await fetchMessages(email)).length;
    await requestCode(this.page, email);
    const codeField = this.page.getByRole('textbox', { name: '6-digit code' });
    await codeField.fill(await waitForSignInCode(email, previousMessageCount));
    await expect(codeField).toBeHidden();
    return email;
  }

  async goOffline(): Promise<void> {
    // An installed app needs no network for its own code, so those files stay available.
    await this.page.context().route(PREVIEW_FILES, async (route) => {
      await route.fulfill({ response: await route.fetch() });
    });
    await this.page.context().setOffline(true);
  }

  async goOnline(): Promise<void> {
    await this.page.context().setOffline(false);
    await this.page.context().unrouteAll({ behavior: 'wait' });
  }

  async sendToBackground(): Promise<void> {
    await this.page.evaluate(() => {
      understoryDev.appLifecycle.setState('background');
    });
  }

  async bringToForeground(): Promise<void> {
    await this.page.evaluate(() => {
      understoryDev.appLifecycle.setState('active');
    });
  }

  // An init script would run again on restart and undo a sign-out, so the value is written once,
  // from an empty document of the preview's origin.
  private async storeSession({ token, userId }: Account): Promise<void> {
    const emptyDocumentUrl = `${previewUrl}/empty`;
    await this.page.route(
      emptyDocumentUrl,
      (route) => route.fulfill({ contentType: 'text/html' }),
      {
        times: 1,
      },
    );
    await this.page.goto(emptyDocumentUrl);
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(key, value);
      },
      { key: SESSION_STORAGE_KEY, value: JSON.stringify({ token, userId }) },
    );
  }
}
