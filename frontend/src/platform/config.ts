import Constants from 'expo-constants';
import { getCalendars, getLocales } from 'expo-localization';

export interface AppConfig {
  /** The base URL of the API, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** The device's ISO 3166-1 alpha-2 region, such as `US`. */
  regionCode: string | null;
  /** Null disables crash reporting. */
  sentryDsn: string | null;
  uses24HourClock: boolean;
}

/** The fields of app.config.ts that the app reads at run time. */
interface BuildConfig {
  version: string;
  extra: { apiUrl: string; sentryDsn?: string };
}

export function loadConfig(): AppConfig {
  const { version, extra } = Constants.expoConfig as unknown as BuildConfig;
  return {
    apiUrl: extra.apiUrl,
    appVersion: version,
    regionCode: getLocales()[0].regionCode,
    sentryDsn: extra.sentryDsn ?? null,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? false,
  };
}
