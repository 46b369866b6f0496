import { Notice } from '../../components/Notice';
import { useReminderPermission } from '../../hooks/useReminderPermission';

interface ReminderPermissionNoticeProps {
  /** Offer the system prompt while it can still be shown. A form leaves this to its save. */
  offersPrompt?: boolean;
}

/** Explains why reminders do not arrive. Renders nothing when permission is granted. */
export function ReminderPermissionNotice({ offersPrompt = false }: ReminderPermissionNoticeProps) {
  const { permission, requestPermission, openSettings } = useReminderPermission();

  if (permission === 'denied') {
    return (
      <Notice
        message="Reminders are off until you allow notifications."
        actionLabel="Open settings"
        onAction={openSettings}
      />
    );
  }
  if (permission === 'undetermined' && offersPrompt) {
    return (
      <Notice
        message="Reminders are off on this phone."
        actionLabel="Turn on"
        onAction={() => void requestPermission()}
      />
    );
  }
  return null;
}
