import type { BrowserContext } from '@playwright/test';

import { setServerTime } from '../../dev/stack/controls';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Keeps the server and every device at the same time. Time keeps running after each change. */
export class TestClock {
  private offsetMs = 0;
  private readonly contexts: BrowserContext[] = [];

  getCurrentTime(): Date {
    return new Date(Date.now() + this.offsetMs);
  }

  /** Timers do not fire for the skipped time, as on a phone that suspended the app. */
  async setTime(time: Date | string): Promise<void> {
    this.offsetMs = new Date(time).getTime() - Date.now();
    await setServerTime(this.getCurrentTime());
    for (const context of this.contexts) {
      await context.clock.setSystemTime(this.getCurrentTime());
    }
  }

  async advanceDays(dayCount: number): Promise<void> {
    await this.setTime(new Date(this.getCurrentTime().getTime() + dayCount * MILLISECONDS_PER_DAY));
  }

  async addContext(context: BrowserContext): Promise<void> {
    this.contexts.push(context);
    await context.clock.install({ time: this.getCurrentTime() });
  }
}
