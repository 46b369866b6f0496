import { getCalendars } from 'expo-localization';

export interface Clock {
  getCurrentTime(): Date;
  /** Returns the device's current IANA time zone, such as `Europe/Lisbon`. */
  getTimezone(): string;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
  getTimezone: () => getCalendars()[0].timeZone ?? 'UTC',
};
