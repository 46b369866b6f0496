import { planReminders, type ReminderSource } from '../../domain/reminders';
import type { Services } from '../../platform/services';
import { createSerialQueue } from '../../storage/serialQueue';

export type ReplaceReminders = (sources: readonly ReminderSource[]) => void;

/** Returns a function that replaces the device's pending reminders. Its calls run one at a time. */
export function createReminderWriter({
  clock,
  crashReporter,
  pushService,
}: Services): ReplaceReminders {
  const enqueueTask = createSerialQueue();
  // Null while the pending reminders are unknown: after a launch, and after a failed write.
  let writtenPlanKey: string | null = null;

  async function writePlan(sources: readonly ReminderSource[]): Promise<void> {
    const plan = planReminders(clock.getCurrentTime(), sources);
    // The same local times are different instants in another time zone.
    const planKey = JSON.stringify([clock.getTimezone(), ...plan]);
    if (planKey === writtenPlanKey) return;

    writtenPlanKey = null;
    await pushService.cancelAll();
    for (const [id, schedule] of plan) await pushService.schedule(id, schedule);
    writtenPlanKey = planKey;
  }

  return (sources) => {
    enqueueTask(() => writePlan(sources)).catch((error: unknown) => {
      crashReporter.reportError(error, { operation: 'reminders' });
    });
  };
}
