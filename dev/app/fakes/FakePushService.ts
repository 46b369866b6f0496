import type { ReminderSchedule } from '../../../frontend/src/domain/reminders';
import type {
  NotificationPermission,
  PushService,
} from '../../../frontend/src/platform/pushService';
import { ListenerSet } from './ListenerSet';

type PushServiceCall =
  | { method: 'requestPermission' | 'getToken' | 'cancelAll' }
  | { method: 'schedule'; habitId: string; time: ReminderSchedule }
  | { method: 'cancel'; habitId: string };

export class FakePushService implements PushService {
  permission: NotificationPermission = 'undetermined';
  /** The member's answer to the system prompt, which shows only while permission is undetermined. */
  promptResult: 'granted' | 'denied' = 'granted';
  token: string | null = 'fake-push-token';
  readonly calls: PushServiceCall[] = [];
  private readonly schedules = new Map<string, ReminderSchedule>();
  private readonly tapListeners = new ListenerSet<string>();

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve(this.permission);
  }

  requestPermission(): Promise<'granted' | 'denied'> {
    this.calls.push({ method: 'requestPermission' });
    if (this.permission === 'undetermined') {
      this.permission = this.promptResult;
    }
    return Promise.resolve(this.permission);
  }

  getToken(): Promise<string | null> {
    this.calls.push({ method: 'getToken' });
    return Promise.resolve(this.token);
  }

  schedule(habitId: string, time: ReminderSchedule): Promise<void> {
    this.calls.push({ method: 'schedule', habitId, time });
    this.schedules.set(habitId, time);
    return Promise.resolve();
  }

  cancel(habitId: string): Promise<void> {
    this.calls.push({ method: 'cancel', habitId });
    this.schedules.delete(habitId);
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    this.calls.push({ method: 'cancelAll' });
    this.schedules.clear();
    return Promise.resolve();
  }

  subscribeToTaps(listener: (habitId: string) => void): () => void {
    return this.tapListeners.add(listener);
  }

  /** Returns the pending reminders, one element per habitId. */
  listSchedules(): (ReminderSchedule & { habitId: string })[] {
    return [...this.schedules].map(([habitId, schedule]) => ({ habitId, ...schedule }));
  }

  tapReminder(habitId: string): void {
    this.tapListeners.emit(habitId);
  }
}
