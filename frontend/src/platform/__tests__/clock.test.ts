import { systemClock } from '../clock';

const mockCalendar = { timeZone: 'Pacific/Auckland' };

jest.mock('expo-localization', () => ({ getCalendars: () => [mockCalendar] }));

test('returns the new time zone after it changes', () => {
  systemClock.getTimezone();

  mockCalendar.timeZone = 'Europe/Lisbon';

  expect(systemClock.getTimezone()).toBe('Europe/Lisbon');
});
