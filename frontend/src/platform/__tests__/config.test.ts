import { loadConfig } from '../config';

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.2.3', extra: { apiUrl: 'https://api.understory.test' } },
}));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => [{ regionCode: 'GB' }],
}));

test('combines the build settings with the device locale', () => {
  expect(loadConfig()).toEqual({
    apiUrl: 'https://api.understory.test',
    appVersion: '1.2.3',
    regionCode: 'GB',
    sentryDsn: null,
    uses24HourClock: true,
  });
});
