import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderSchedule } from '../../domain/reminders';
import { createPushService } from '../pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
let pendingRequests: Notifications.NotificationRequestInput[];

function buildSchedule(clockTime: string, dates = ['2027-03-11']): ReminderSchedule {
  return { title: 'Walk', body: 'Time for your habit.', clockTime, dates };
}

function buildResponse(identifier: string): Notifications.NotificationResponse {
  return { notification: { request: { identifier } } } as Notifications.NotificationResponse;
}

function buildPermission(
  granted: boolean,
  canAskAgain: boolean,
): Notifications.NotificationPermissionsStatus {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(new Date('2027-03-10T09:00:00').getTime());
  pendingRequests = [];
  library.getLastNotificationResponse.mockReturnValue(null);
  library.getAllScheduledNotificationsAsync.mockImplementation(() =>
    Promise.resolve(pendingRequests as Notifications.NotificationRequest[]),
  );
  library.scheduleNotificationAsync.mockImplementation((request) => {
    pendingRequests = [...pendingRequests, request];
    return Promise.resolve('');
  });
  library.cancelScheduledNotificationAsync.mockImplementation((identifier) => {
    pendingRequests = pendingRequests.filter((request) => request.identifier !== identifier);
    return Promise.resolve();
  });
});

test('schedules a one-off notification at the local time of each date', async () => {
  await createPushService().schedule('walk', buildSchedule('08:00', ['2027-03-11', '2027-03-14']));

  expect(pendingRequests.map((request) => request.trigger)).toEqual([
    { type: 'date', date: new Date(2027, 2, 11, 8), channelId: 'reminders' },
    { type: 'date', date: new Date(2027, 2, 14, 8), channelId: 'reminders' },
  ]);
});

test('skips a date whose time has passed', async () => {
  await createPushService().schedule('walk', buildSchedule('09:00', ['2027-03-10']));

  expect(pendingRequests).toEqual([]);
});

test('keeps one notification per occurrence when a habit is saved again after a restart', async () => {
  await createPushService().schedule('walk', buildSchedule('08:00'));
  await createPushService().schedule('walk', buildSchedule('08:00'));
  await createPushService().schedule('walk', buildSchedule('08:00'));

  expect(pendingRequests).toHaveLength(1);
});

test('keeps only 09:00 after a change from 08:00', async () => {
  const pushService = createPushService();
  await pushService.schedule('walk', buildSchedule('08:00'));

  await pushService.schedule('walk', buildSchedule('09:00'));

  expect(pendingRequests).toMatchObject([{ trigger: { date: new Date(2027, 2, 11, 9) } }]);
});

test('cancels only the notifications of the given habit', async () => {
  const pushService = createPushService();
  await pushService.schedule('walk', buildSchedule('08:00'));
  await pushService.schedule('walk-2', buildSchedule('08:00'));

  await pushService.cancel('walk');

  expect(pendingRequests).toMatchObject([{ identifier: 'walk-2@2027-03-11' }]);
});

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])(
  'reports $expected for granted=$granted and canAskAgain=$canAskAgain',
  async ({ granted, canAskAgain, expected }) => {
    library.getPermissionsAsync.mockResolvedValue(buildPermission(granted, canAskAgain));

    expect(await createPushService().getPermission()).toBe(expected);
  },
);

test('reports a refused prompt as denied even if it can be shown again', async () => {
  library.requestPermissionsAsync.mockResolvedValue(buildPermission(false, true));

  expect(await createPushService().requestPermission()).toBe('denied');
});

test('creates a channel for the prompt on Android only', async () => {
  library.requestPermissionsAsync.mockResolvedValue(buildPermission(true, true));

  await createPushService().requestPermission();

  expect(library.setNotificationChannelAsync.mock.calls.map(([id]) => id)).toEqual(
    Platform.select({ android: ['reminders'], ios: [] }),
  );
});

test('returns the device token', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

  expect(await createPushService().getToken()).toBe('device-token');
});

test('returns a null token when the library rejects', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Removed from Expo Go'));

  expect(await createPushService().getToken()).toBeNull();
});

test('shows a banner for a reminder that fires in the foreground', async () => {
  createPushService();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification({} as Notifications.Notification);

  expect(behavior?.shouldShowBanner).toBe(true);
});

test('reports a tap while the app is running', () => {
  const listener = jest.fn();
  createPushService().subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](
    buildResponse('walk@2027-03-11'),
  );

  expect(listener.mock.calls).toEqual([['walk']]);
});

test('reports the tap that launched the app to the first subscriber only', () => {
  library.getLastNotificationResponse.mockReturnValue(buildResponse('walk@2027-03-11'));
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();

  createPushService().subscribeToTaps(listener);
  createPushService().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['walk']]);
});
