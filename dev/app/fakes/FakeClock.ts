import type { Clock } from '../../../frontend/src/platform/clock';

/** A clock that moves only when told to. The default is Wednesday 2027-03-10 09:00 local time. */
export class FakeClock implements Clock {
  /** Only the reported zone; local dates follow the TZ of the process. */
  timezone = 'UTC';
  private timestamp: number;

  constructor(currentTime: Date | string = '2027-03-10T09:00:00') {
    this.timestamp = new Date(currentTime).getTime();
  }

  getCurrentTime(): Date {
    return new Date(this.timestamp);
  }

  getTimezone(): string {
    return this.timezone;
  }

  setCurrentTime(currentTime: Date | string): void {
    this.timestamp = new Date(currentTime).getTime();
  }

  advanceTime(durationMs: number): void {
    this.timestamp += durationMs;
  }
}
