import { type CueValues, getCue } from '../../../domain/taskCue';
import { useReminderPermission } from '../../../hooks/useReminderPermission';
import { useSaveChange } from '../../../hooks/useSaveChange';
import { useToast } from '../../../hooks/useToast';

export const NOTIFICATIONS_OFF_MESSAGE = 'Notifications are off, so this reminder stays silent.';

/** Returns a function that saves a path's cue and reminder. It resolves to false on a failed write. */
export function useSaveCue(): (pathId: string, values: CueValues) => Promise<boolean> {
  const saveChange = useSaveChange();
  const showToast = useToast();
  const { requestPermission } = useReminderPermission();

  async function enableNotifications(): Promise<void> {
    if (!(await requestPermission())) showToast(NOTIFICATIONS_OFF_MESSAGE);
  }

  return async (pathId, values) => {
    const fields = { cue: getCue(values), reminderTime: values.reminderTime };
    const isSaved = await saveChange({ entity: 'path', id: pathId, fields });
    if (isSaved && fields.reminderTime !== null) void enableNotifications();
    return isSaved;
  };
}
