import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getLocalInstant } from '../domain/calendarDate';
import type { ReminderSchedule } from '../domain/reminders';

/** `undetermined` means that the system prompt can be shown; Android shows it up to twice. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local reminders. The caller serializes schedule, cancel and cancelAll. */
export interface PushService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<'granted' | 'denied'>;
  /** Resolves to the native push token, or to null where the device or build has none. */
  getToken(): Promise<string | null>;
  /** Replaces the pending reminders of habitId with one notification per date in time. */
  schedule(habitId: string, time: ReminderSchedule): Promise<void>;
  cancel(habitId: string): Promise<void>;
  /** Cancels every pending reminder. */
  cancelAll(): Promise<void>;
  /**
   * Calls listener with the habitId of each tapped reminder, including the one that launched the
   * app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (habitId: string) => void): () => void;
}

const CHANNEL_ID = 'reminders';
const MINIMUM_LEAD_TIME_MS = 1_000;

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function getPermission(): Promise<NotificationPermission> {
  // The status field is not used: Android 13 reports `denied` before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<'granted' | 'denied'> {
  // Android 13 shows the prompt only after a channel exists.
  await createAndroidChannel();
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted ? 'granted' : 'denied';
}

async function getToken(): Promise<string | null> {
  try {
    const token = await Notifications.getDevicePushTokenAsync();
    return String(token.data);
  } catch {
    // Expo Go on Android and builds without push credentials have no token.
    return null;
  }
}

function getHabitId(request: Notifications.NotificationRequest): string {
  return request.identifier.slice(0, request.identifier.lastIndexOf('@'));
}

async function cancel(habitId: string): Promise<void> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    requests
      .filter((request) => getHabitId(request) === habitId)
      .map((request) => Notifications.cancelScheduledNotificationAsync(request.identifier)),
  );
}

async function schedule(habitId: string, time: ReminderSchedule): Promise<void> {
  await createAndroidChannel();
  await cancel(habitId);
  // iOS rejects a trigger in the past, and a date can pass while earlier calls are awaited.
  const futureDates = time.dates.filter(
    (date) => getLocalInstant(date, time.clockTime).getTime() > Date.now() + MINIMUM_LEAD_TIME_MS,
  );
  await Promise.all(
    futureDates.map((date) =>
      Notifications.scheduleNotificationAsync({
        identifier: `${habitId}@${date}`,
        content: { title: time.title, body: time.body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: getLocalInstant(date, time.clockTime),
          channelId: CHANNEL_ID,
        },
      }),
    ),
  );
}

function subscribeToTaps(listener: (habitId: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Without this the next subscriber would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    listener(getHabitId(response.notification.request));
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => {
    subscription.remove();
  };
}

export function createPushService(): PushService {
  // Without a handler, a reminder that fires while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission,
    requestPermission,
    getToken,
    schedule,
    cancel,
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    subscribeToTaps,
  };
}
